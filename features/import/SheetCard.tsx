import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SelectField } from '../../components/form/SelectField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showMenu } from '../../components/overlays/menuStore';
import { matchColumns } from '../../lib/import/headers';
import type { ImportSource } from '../../lib/import/previewImport';
import { buildImportSource } from '../../lib/import/readImportFile';
import type { Sheet } from '../../lib/spreadsheet/types';
import { KIND_TILES } from './kindTiles';

const HEADER_CHOICE_COUNT = 10;
const MAX_EXCERPT_LENGTH = 80;

interface SheetCardProps {
  fileName: string;
  sheets: Sheet[];
  source: ImportSource;
  onChange: (source: ImportSource) => void;
}

/** Names the file, and lets the seller choose its sheet and its header row. */
export function SheetCard({ fileName, sheets, source, onChange }: SheetCardProps): ReactElement {
  const { t } = useTranslation();
  const { kind, sheet, headerIndex } = source;

  function describeHeaderRow(index: number): string {
    const row = sheet.rows[index];
    return row ? t('import.row', { rowNumber: row.rowNumber }) : t('import.columns.noHeaderRow');
  }

  function openSheetMenu(): void {
    showMenu({
      title: t('import.columns.sheet'),
      items: sheets.map((choice) => ({
        label: choice.name,
        description: t('import.rowCount', { count: choice.rows.length }),
        isChecked: choice === sheet,
        onPress: () => onChange(buildImportSource(kind, choice)),
      })),
    });
  }

  function openHeaderMenu(): void {
    const rows = sheet.rows.slice(0, Math.max(HEADER_CHOICE_COUNT, headerIndex + 1));
    showMenu({
      title: t('import.columns.headerRow'),
      items: [-1, ...rows.keys()].map((index) => {
        const cells = rows[index]?.cells ?? [];
        return {
          label: describeHeaderRow(index),
          description: cells
            .filter((cell) => cell !== '')
            .join(' · ')
            .slice(0, MAX_EXCERPT_LENGTH),
          isChecked: index === headerIndex,
          onPress: () =>
            onChange({ kind, sheet, headerIndex: index, mapping: matchColumns(kind, cells) }),
        };
      }),
    });
  }

  const rowCount = t('import.rowCount', { count: sheet.rows.length - headerIndex - 1 });
  return (
    <Card gap={10}>
      <ListRow
        {...KIND_TILES[kind]}
        title={fileName}
        subtitle={`${t(`import.kinds.${kind}`)} · ${rowCount}`}
      />
      {sheets.length > 1 && (
        <SelectField
          layout="inline"
          label={t('import.columns.sheet')}
          value={sheet.name}
          onPress={openSheetMenu}
        />
      )}
      <SelectField
        layout="inline"
        label={t('import.columns.headerRow')}
        value={describeHeaderRow(headerIndex)}
        onPress={openHeaderMenu}
      />
      {sheets.length > 1 && <Notice message={t('import.columns.otherSheets')} />}
    </Card>
  );
}
