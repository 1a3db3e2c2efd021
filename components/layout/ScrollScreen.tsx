import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useTheme } from '../../hooks/useTheme';
import { HeaderExtension } from './HeaderExtension';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  /** In light mode, the first card overlaps the header, as on detail screens. */
  overlapsHeader?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** Room between a focused field and the footer, for the field's error message. */
const FIELD_CLEARANCE = 32;

/** A scrolling column of cards that keeps the focused field above the keyboard and footer. */
export function ScrollScreen({
  overlapsHeader,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = useAsyncPress(() => onRefresh?.());
  return (
    <Screen
      {...screenProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          overlapsHeader && styles.overlappingContent,
          { paddingBottom: spacing.gutter + (screenProps.footer ? 0 : insets.bottom) },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refresh.isBusy}
              onRefresh={refresh.handlePress}
              tintColor={colors.accent}
            />
          )
        }
      >
        {overlapsHeader && <HeaderExtension />}
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.bodyTop,
    paddingHorizontal: spacing.gutter,
    gap: spacing.cardGap,
  },
  overlappingContent: { paddingTop: 0 },
});
