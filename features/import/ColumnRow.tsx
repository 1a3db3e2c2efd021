import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { showMenu } from '../../components/overlays/menuStore';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../constants/theme';
import { FIELDS, type Field } from '../../lib/import/fields';
import type { ImportSource } from '../../lib/import/previewImport';
import type { ColumnSample } from '../../lib/import/table';

interface ColumnRowProps {
  column: ColumnSample;
  source: ImportSource;
  onAssign: (field: Field | null) => void;
}

/** One column of the file with a few of its values, and the field that it is imported as. */
export function ColumnRow({
  column,
  source: { kind, mapping },
  onAssign,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const fields: readonly Field[] = FIELDS[kind];
  const field = fields.find((candidate) => mapping[candidate] === column.columnIndex) ?? null;
  const header = column.header || t('import.columns.column', { number: column.columnIndex + 1 });
  const samples = column.samples.join(' · ');

  function describeField(choice: Field | null): string {
    return choice ? t(`import.fields.${choice}`) : t('import.columns.ignored');
  }

  function openMenu(): void {
    showMenu({
      title: header,
      subtitle: column.samples[0],
      items: [null, ...fields].map((choice) => ({
        label: describeField(choice),
        isChecked: choice === field,
        onPress: () => onAssign(choice),
      })),
    });
  }

  return (
    <Touchable
      aria-label={`${header}, ${describeField(field)}`}
      onPress={openMenu}
      style={styles.row}
    >
      <Column grow>
        <Text variant="label" color={field ? 'text' : 'muted'} numberOfLines={1}>
          {header}
        </Text>
        {samples !== '' && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {samples}
          </Text>
        )}
      </Column>
      <Row style={styles.field}>
        <Badge
          tone={field ? 'success' : 'neutral'}
          icon={field ? 'checkmark-circle' : undefined}
          label={describeField(field)}
        />
      </Row>
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { maxWidth: '55%' },
});
