import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { LockBackground } from './LockBackground';
import { useLockStore } from './lockStore';
import { PatternGrid } from './PatternGrid';
import { type PatternHandler, usePatternInput } from './usePatternInput';

const COMPACT_WINDOW_HEIGHT = 740;

export interface PatternPromptProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  error: string | null;
  isDisabled?: boolean;
  onSubmit: PatternHandler;
  onClose?: () => void;
  /** A text button under the grid. */
  action?: { label: string; onPress: () => void };
}

/** The full-screen layout on which a pattern is entered. */
export function PatternPrompt({
  title,
  message,
  error,
  isDisabled = false,
  onSubmit,
  onClose,
  action,
}: PatternPromptProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isTapMode = useLockStore((state) => state.isTapMode);
  const input = usePatternInput(onSubmit);

  // A disabled grid has a countdown for its message, which is announced once and not each second.
  const announcement = isDisabled ? t('lock.cooldownAnnouncement') : (error ?? message);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <LockBackground>
      <Row justify="space-between" style={[styles.bar, { marginTop: insets.top + 6 }]}>
        {onClose ? (
          <IconButton variant="header" icon="close" label={t('common.cancel')} onPress={onClose} />
        ) : (
          <View />
        )}
        <IconButton
          variant="header"
          icon={isTapMode ? 'analytics-outline' : 'accessibility-outline'}
          label={t(isTapMode ? 'lock.useDragMode' : 'lock.useTapMode')}
          onPress={() => {
            input.clearStroke();
            useLockStore.setState({ isTapMode: !isTapMode });
          }}
        />
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + (isCompact ? 8 : 56) },
        ]}
      >
        <Column align="center" gap={isCompact ? 6 : 12} style={styles.heading}>
          <BrandMark size={isCompact ? 52 : 72} />
          <Text
            role="heading"
            variant="display"
            weight="semibold"
            color="onHeader"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color={error ? 'danger' : 'onHeaderMuted'} align="center" style={styles.message}>
            {error ?? message}
          </Text>
        </Column>
        <PatternGrid
          size={isCompact ? 258 : 300}
          input={input}
          isTapMode={isTapMode}
          isDisabled={isDisabled}
        />
        {isTapMode && (
          <Row style={styles.tapActions}>
            <Button grow variant="secondary" label={t('lock.clear')} onPress={input.clearStroke} />
            <Button
              grow
              variant="accent"
              label={t('lock.submit')}
              disabled={isDisabled}
              onPress={input.submitPattern}
            />
          </Row>
        )}
        <View style={[styles.actionSlot, !isCompact && !isTapMode && styles.spacedActionSlot]}>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="label" color="onHeader">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </ScrollView>
    </LockBackground>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  heading: { paddingHorizontal: 24 },
  title: { marginTop: 8 },
  // Two lines are reserved, so that the grid does not move when the message changes.
  message: { minHeight: 40 },
  tapActions: { width: 258 },
  actionSlot: { minHeight: TOUCH_TARGET },
  spacedActionSlot: { marginTop: 28 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
