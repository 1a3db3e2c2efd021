import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps extends FieldProps {
  label: string;
  value: string;
  onPress: () => void;
  layout?: 'stacked' | 'inline';
  icon?: IconName;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  label,
  value,
  onPress,
  layout = 'stacked',
  icon = 'chevron-down',
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const isTextLarge = useIsTextLarge();
  const isInline = layout === 'inline' && !isTextLarge;
  return (
    <Field label={isInline ? undefined : label} {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={onPress}
        style={[inputStyles.box, fieldProps.error ? inputStyles.invalid : null]}
      >
        {isInline && (
          <Text variant="caption" color="muted">
            {label}
          </Text>
        )}
        <Text numberOfLines={1} align={isInline ? 'right' : 'left'} style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} size={16} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
