import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing } from '../../constants/theme';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';
import { confirmDiscarding } from './confirmDiscarding';
import { Overlay } from './Overlay';
import { SheetDirtyContext } from './useSheetDiscardGuard';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Full height with no scroll view or padding, for a search field over a list. */
  isTall?: boolean;
  footer?: ReactNode;
}

const DISMISS_DISTANCE = 90;
const TOP_MARGIN = 6;

/** A bottom sheet. Mount it to open it. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  isTall,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const dismissSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscarding(t))) onClose();
  };
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
      dragOffset.set(withTiming(0));
    });
  const heightStyle = isTall ? styles.tall : styles.fitted;

  return (
    <Overlay onClose={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + TOP_MARGIN }]}
      >
        <Animated.View entering={SlideInDown.duration(220)} style={heightStyle}>
          <Animated.View
            style={[styles.sheet, heightStyle, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row>
                  <Column grow style={styles.titles}>
                    <Text
                      role="heading"
                      variant="title"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text
                        variant="caption"
                        color="muted"
                        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                      >
                        {subtitle}
                      </Text>
                    ) : null}
                  </Column>
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('common.close')}
                    onPress={dismissSheet}
                  />
                </Row>
              </View>
            </GestureDetector>
            {isTall ? (
              <View style={styles.tall}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <SheetDirtyContext value={setIsDirty}>{children}</SheetDirtyContext>
              </ScrollView>
            )}
            {footer ? <Row style={styles.footer}>{footer}</Row> : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tall: { flex: 1 },
  fitted: { flexShrink: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: 6, paddingBottom: 8 },
  titles: { paddingVertical: 6 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
