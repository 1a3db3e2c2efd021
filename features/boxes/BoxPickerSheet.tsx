import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/overlays/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useInitialLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { buildBoxInput } from '../../lib/boxes/box';
import { suggestBoxName } from '../../lib/boxes/boxName';
import { revertBoxCreation, saveBox } from '../../lib/boxes/boxWrites';
import { createId } from '../../lib/database/id';
import { summarizeSelection } from '../../lib/orders/orderSummary';
import { getSettings } from '../../lib/settings/settings';
import { BoxChoices } from './BoxChoices';
import { BoxNameSheet } from './BoxNameSheet';
import { describeBoxMove } from './boxText';
import { useBoxMove } from './useBoxMove';

interface BoxPickerSheetProps {
  orderIds: string[];
  onClose: () => void;
  /** Called after the orders have moved. */
  onMoved?: () => void;
}

/** Moves orders to an existing box or a new one, or takes them out of their boxes. */
export function BoxPickerSheet({ orderIds, onClose, onMoved }: BoxPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const moveOrders = useBoxMove();
  const [newBoxId, setNewBoxId] = useState<string | null>(null);
  const query = useInitialLedgerQuery(async (database) => ({
    selections: await summarizeSelection(database, orderIds),
    suggestedName: await suggestBoxName(database, (number) => t('boxes.defaultName', { number })),
    feeCurrency: (await getSettings(database)).purchaseCurrency,
  }));
  const { data } = query;
  const selection = data?.selections.length === 1 ? data.selections[0] : undefined;

  function finishMove(isMoved: boolean): void {
    if (!isMoved) return;
    onClose();
    onMoved?.();
  }

  if (data && selection && newBoxId !== null) {
    const createBox = async (name: string): Promise<void> => {
      const input = buildBoxInput(newBoxId, name, selection.saleCurrency, data.feeCurrency);
      const result = await writeLedger((database) => saveBox(database, input, orderIds), {
        message: ({ boxMove }) => describeBoxMove(t, name, boxMove),
        undo: revertBoxCreation,
      });
      finishMove(result.ok);
    };
    return (
      <BoxNameSheet
        title={t('boxes.newBox')}
        initialText={data.suggestedName}
        onSubmit={createBox}
        onClose={() => setNewBoxId(null)}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={t('boxes.picker.title')}
      subtitle={t('common.orderCount', { count: orderIds.length })}
      onClose={onClose}
    >
      {!data && <QueryFallback query={query} />}
      {data && !selection && (
        <EmptyState
          icon="swap-horizontal-outline"
          tone="warning"
          title={t('boxes.picker.mixedTitle')}
          message={t('boxes.picker.mixedMessage')}
        />
      )}
      {selection && (
        <BoxChoices
          selection={selection}
          onCreate={() => setNewBoxId(createId())}
          onSelect={(box) => void moveOrders(orderIds, box).then(finishMove)}
        />
      )}
    </Sheet>
  );
}
