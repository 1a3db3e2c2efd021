import { useWindowDimensions } from 'react-native';

/** The narrowest window, at normal text size, on which a row holds two texts side by side. */
const MIN_ROW_WIDTH = 290;

/** True when the system text size leaves a row too little width, so that its parts should stack. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
