import { create } from 'zustand';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../Icon';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  /** `danger` also colours the label. */
  tone?: Tone;
  /** Set on every item of a single-choice menu. */
  isChecked?: boolean;
  onPress: () => unknown;
}

export interface MenuRequest {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export const useMenuStore = create<{ menu: MenuRequest | null }>(() => ({ menu: null }));

/** Opens a bottom sheet of actions or options. It closes before an item's `onPress` runs. */
export function showMenu(menu: MenuRequest): void {
  useMenuStore.setState({ menu });
}

export function hideMenu(): void {
  useMenuStore.setState({ menu: null });
}
