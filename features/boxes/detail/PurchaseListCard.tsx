import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { showToast } from '../../../components/overlays/toastStore';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ValueRow } from '../../../components/ValueRow';
import { TOUCH_TARGET } from '../../../constants/theme';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useServices } from '../../../hooks/useServices';
import type { BoxDetail, PurchaseRow } from '../../../lib/boxes/box';
import { setPurchaseTick } from '../../../lib/boxes/purchaseList';
import { formatMoney } from '../../../lib/money/format';
import { formatLineName } from '../../orders/orderText';
import { buildPurchaseListText, describeRemainder, describeRowCost } from '../boxText';
import { IncrementalRows } from './IncrementalRows';

interface PurchaseItemProps {
  row: PurchaseRow;
  onToggle: (row: PurchaseRow) => void;
}

/** The quantity moves under the name when less than this width would be left for it. */
const MIN_DESCRIPTION_WIDTH = 100;

const PurchaseItem = memo(function PurchaseItem({
  row,
  onToggle,
}: PurchaseItemProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const remainder = describeRemainder(t, row);
  return (
    <Touchable
      role="checkbox"
      aria-checked={row.ticked}
      onPress={() => onToggle(row)}
      style={styles.row}
    >
      <CheckMark isChecked={row.ticked} color="success" />
      <ProductPhoto name={row.name} photoKey={row.photoKey} size={38} />
      <Row grow wrap gap={0} style={styles.details}>
        <Column style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <Text variant="label">{formatLineName(row)}</Text>
          <Text variant="caption" color={row.hasMissingCost ? 'warning' : 'muted'}>
            {describeRowCost(t, row)}
          </Text>
          {remainder !== null && (
            <Text variant="caption" weight="medium" color="warning">
              {remainder}
            </Text>
          )}
        </Column>
        <Text variant="amount" color="primary" style={styles.quantity}>{`×${row.quantity}`}</Text>
      </Row>
    </Touchable>
  );
});

export function PurchaseListCard({ box }: { box: BoxDetail }): ReactElement {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices();
  const writeLedger = useLedgerWrite();
  const { id: boxId, purchaseList } = box;
  const { rows, totals } = purchaseList;
  const tickedCount = rows.filter((row) => row.ticked).length;

  const toggleRow = useCallback(
    (row: PurchaseRow) => {
      haptics.tap();
      void writeLedger((database) => setPurchaseTick(database, boxId, row, !row.ticked));
    },
    [boxId, haptics, writeLedger],
  );

  function shareList(): Promise<void> {
    return sharing
      .shareText(buildPurchaseListText(t, box.name, purchaseList))
      .catch(() => showToast({ tone: 'danger', message: t('boxes.purchaseList.shareFailed') }));
  }

  return (
    <Card
      gap={8}
      title={t('boxes.purchaseList.title')}
      trailing={t('boxes.purchaseList.progress', { done: tickedCount, total: rows.length })}
    >
      <ProgressBar fraction={tickedCount / rows.length} color="success" />
      <IncrementalRows
        rows={rows}
        renderRow={(row) => (
          <PurchaseItem key={`${row.productId} ${row.variant}`} row={row} onToggle={toggleRow} />
        )}
      />
      <Divider />
      {totals.map(({ currency, amount }) => (
        <ValueRow
          key={currency}
          isTotal
          label={t('boxes.purchaseList.total', { currency })}
          value={formatMoney(amount, currency)}
        />
      ))}
      <Button
        variant="plain"
        icon="share-outline"
        label={t('boxes.purchaseList.share')}
        onPress={shareList}
        style={styles.share}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { columnGap: 10 },
  description: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  quantity: { marginLeft: 'auto' },
  share: { marginVertical: -8 },
});
