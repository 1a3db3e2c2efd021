import type { ReactElement, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
}

/** Header, body and optional footer. The body does not scroll; it suits lists. */
export function Screen({
  children,
  footer,
  onFooterLayout,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? <Footer onLayout={onFooterLayout}>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
