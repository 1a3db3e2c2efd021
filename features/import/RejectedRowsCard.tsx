import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import type { RejectedRow } from '../../lib/import/rejection';
import { describeRejection } from './importText';
import { ListSheet } from './ListSheet';

const VISIBLE_ROW_COUNT = 5;

function RejectedRowItem({ row }: { row: RejectedRow }): ReactElement {
  const { t } = useTranslation();
  const hasOwnFault = row.reason !== 'orderRejected' && row.reason !== 'captionRow';
  return (
    <Row accessible align="flex-start">
      <Row style={styles.rowNumber}>
        <Badge
          tone={hasOwnFault ? 'danger' : 'neutral'}
          label={t('import.row', { rowNumber: row.rowNumber })}
        />
      </Row>
      <Text variant="detail" color={hasOwnFault ? 'text' : 'muted'} style={styles.reason}>
        {describeRejection(row, t)}
      </Text>
    </Row>
  );
}

export function RejectedRowsCard({ rows }: { rows: RejectedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) return null;
  const title = t('import.rejected.title', { count: rows.length });
  const hasMore = rows.length > VISIBLE_ROW_COUNT;
  // With little room, show the rows that need fixing rather than those that they take along.
  const visibleRows = hasMore
    ? rows.filter(({ reason }) => reason !== 'orderRejected').slice(0, VISIBLE_ROW_COUNT)
    : rows;
  return (
    <Card
      title={title}
      gap={10}
      trailing={
        hasMore && <LinkButton label={t('common.seeAll')} onPress={() => setIsSheetOpen(true)} />
      }
    >
      {visibleRows.map((row) => (
        <RejectedRowItem key={row.rowNumber} row={row} />
      ))}
      <Text variant="caption" color="muted">
        {t('import.rejected.hint')}
      </Text>
      {isSheetOpen && (
        <ListSheet
          title={title}
          subtitle={t('import.rejected.hint')}
          items={rows}
          renderItem={(row) => <RejectedRowItem row={row} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rowNumber: { minWidth: 62 },
  reason: { flex: 1, paddingTop: 2 },
});
