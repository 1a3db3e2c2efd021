import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, TOUCH_TARGET } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'card' | 'header';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'card',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isInHeader = variant === 'header';
  const selectedColor = isInHeader ? 'onAccent' : 'onPrimary';
  const unselectedColor = isInHeader ? 'onHeader' : 'muted';
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        isInHeader && styles.headerTrack,
        { minWidth: options.length * TOUCH_TARGET },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && (isInHeader ? styles.headerSelected : styles.selected),
              ]}
            >
              <Text
                variant="detail"
                weight="semibold"
                align="center"
                color={isSelected ? selectedColor : unselectedColor}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Centred, so that a track wider than its parent extends equally into both paddings.
  track: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.neutralTint,
  },
  headerTrack: { backgroundColor: colors.headerControl },
  target: { flex: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primary },
  headerSelected: { backgroundColor: colors.headerSelection },
}));
