import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../constants/colors';
import { radii } from '../constants/theme';
import type { PressHandler } from '../hooks/useAsyncPress';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout/Stack';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const toneIcons: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  highlight: 'sparkles-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

/** An inline message on a tint. */
export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const actionButton = action && <LinkButton {...action} color={tone} />;
  return (
    <Row
      gap={8}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={18} color={tone} />
      <Column grow gap={12} align="flex-start">
        <Text variant="caption" weight="medium" color={tone}>
          {message}
        </Text>
        {isTextLarge && actionButton}
      </Column>
      {!isTextLarge && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 11, borderRadius: radii.button },
});
