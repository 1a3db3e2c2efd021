import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { CheckMark } from './CheckMark';
import { Icon, type IconName } from './Icon';
import { Column } from './layout/Stack';
import { Text } from './Text';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for an avatar or thumbnail. */
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
}

/** A row inside a card or sheet. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isChecked,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isOption = isChecked !== undefined;
  const defaultTrailing = isOption ? (
    <CheckMark isChecked={isChecked} />
  ) : (
    onPress && <Icon name="chevron-forward" size={18} color="muted" />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={38} />)}
      <Column grow>
        <Text variant="label" color={titleColor} numberOfLines={onPress && (isTextLarge ? 4 : 2)}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {value && isTextLarge ? (
          <Text variant="detail" color="muted">
            {value}
          </Text>
        ) : null}
      </Column>
      {value && !isTextLarge ? (
        <Text variant="detail" color="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  const rowStyle = [styles.row, isTextLarge && styles.largeTextRow];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  largeTextRow: { paddingVertical: 4 },
  value: { maxWidth: '45%' },
});
