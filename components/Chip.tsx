import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH = 240;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron: the chip opens a picker. */
  opensPicker?: boolean;
  /** Reduces the horizontal padding. */
  isDense?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  opensPicker,
  isDense,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = width - 2 * (spacing.gutter + spacing.cardPadding);
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, { maxWidth: Math.min(MAX_WIDTH * fontScale, cardWidth) }]}
    >
      <View style={[styles.chip, isDense && styles.dense, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={contentColor} />}
        <Text
          variant="caption"
          weight="semibold"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {opensPicker && <Icon name="chevron-down" size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

interface ChipBarProps {
  children: ReactNode;
  /** Inside a card, the bar scrolls to the card's edges instead of the screen's. */
  isInCard?: boolean;
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children, isInCard }: ChipBarProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, isInCard && styles.cardBar]}
      contentContainerStyle={[styles.barContent, isInCard && styles.cardBarContent]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dense: { paddingHorizontal: 8 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginTop: 7 },
  barContent: { flexGrow: 1, gap: 8, paddingHorizontal: spacing.gutter },
  cardBar: { marginTop: -5, marginBottom: -5, marginHorizontal: -spacing.cardPadding },
  cardBarContent: { paddingHorizontal: spacing.cardPadding },
}));
