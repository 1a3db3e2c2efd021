import { useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  /** The first card overlaps the header, as on detail screens. */
  overlapsHeader?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

const OVERLAP_HEIGHT = 28;
/** Room between a focused field and the footer, for the field's error message. */
const FIELD_CLEARANCE = 32;

/** A scrolling column of cards that keeps the focused field above the keyboard and footer. */
export function ScrollScreen({
  overlapsHeader,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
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
        {overlapsHeader && <View style={styles.headerExtension} />}
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingTop: 12, paddingHorizontal: spacing.gutter, gap: spacing.cardGap },
  overlappingContent: { paddingTop: 0 },
  headerExtension: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: OVERLAP_HEIGHT,
    backgroundColor: colors.header,
  },
}));
