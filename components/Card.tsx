import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Row } from './layout/Stack';
import { Text } from './Text';
import { LongPressable } from './LongPressable';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  children?: ReactNode;
  /** An accent-bar heading. */
  title?: string;
  /** Shown at the right of the heading: a caption string or a control. */
  trailing?: ReactNode;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, trailing, gap = 12, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, { gap }, style]}>
      {title !== undefined && (
        <Row wrap gap={8}>
          <Row gap={8} style={styles.heading}>
            <View style={styles.accentBar} />
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          </Row>
          {typeof trailing === 'string' ? (
            <Text variant="caption" color="muted" align="right" style={styles.caption}>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

interface PressableCardProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  /** Defaults to the text inside the card. */
  label?: string;
  /** Set only while the list is in selection mode. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A list row drawn as a card. */
export function PressableCard({
  children,
  onPress,
  onLongPress,
  label,
  isSelected,
  style,
}: PressableCardProps): ReactElement {
  const styles = useStyles();
  const touchableProps = {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-label': label,
    'aria-checked': isSelected,
    style: [styles.card, styles.selectable, isSelected && styles.selected, style],
    onPress,
    children,
  } satisfies TouchableProps;
  return onLongPress ? (
    <LongPressable {...touchableProps} onLongPress={onLongPress} />
  ) : (
    <Touchable {...touchableProps} />
  );
}

const SELECTION_BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  card: {
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    // A dark card is nearly the header's colour, and a shadow does not show on either.
    boxShadow: scheme === 'dark' ? `inset 0px 0px 0px 1px ${colors.neutralTint}` : shadows.card,
  },
  selectable: {
    padding: spacing.cardPadding - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  accentBar: { width: 3, height: 16, borderRadius: 2, backgroundColor: colors.accent },
  heading: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  caption: { flexShrink: 1 },
}));
