import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { FilePath } from '../files/files';

export interface ViewCapture {
  /**
   * Renders the whole view, including any part scrolled out of sight, to a PNG file at `path`.
   * The view needs `collapsable={false}` and an opaque background.
   */
  capture(view: RefObject<View | null>, path: FilePath): Promise<void>;
}
