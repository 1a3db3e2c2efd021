import type { ReactElement } from 'react';

import { MenuSheet } from './MenuSheet';
import { hideMenu, useMenuStore } from './menuStore';

export function MenuHost(): ReactElement | null {
  const menu = useMenuStore((state) => state.menu);
  return menu && <MenuSheet {...menu} onClose={hideMenu} />;
}
