import type { TFunction } from 'i18next';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showMenu } from '../../components/overlays/menuStore';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Box } from '../../lib/boxes/box';
import { deleteBox, revertBoxDeletion, saveBox } from '../../lib/boxes/boxWrites';
import { formatMoney } from '../../lib/money/format';
import { BoxNameSheet } from './BoxNameSheet';
import { describeContents } from './boxText';

interface BoxMenu {
  showBoxMenu: (box: Box) => void;
  /** The screen renders this element. */
  renameSheet: ReactElement | null;
}

function confirmDeletion(t: TFunction, box: Box): Promise<boolean> {
  const count = box.orderCount;
  const amount = formatMoney(box.convertedFee, box.saleCurrency);
  return requestConfirmation({
    icon: 'trash-outline',
    tone: 'danger',
    title: t('boxes.deleteTitle', { name: box.name }),
    message:
      box.convertedFee > 0
        ? t('boxes.deleteChangesProfit', { count, amount })
        : t('boxes.deleteKeepsOrders', { count }),
    confirmLabel: t('common.delete'),
  });
}

export function useBoxMenu(onDeleted?: () => void): BoxMenu {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const [renamedBox, setRenamedBox] = useState<Box | null>(null);

  const removeBox = useCallback(
    async (box: Box): Promise<void> => {
      if (box.orderCount > 0 && !(await confirmDeletion(t, box))) return;
      const result = await writeLedger((database) => deleteBox(database, box.id), {
        message: t('boxes.deleted'),
        undo: revertBoxDeletion,
      });
      if (result.ok) onDeleted?.();
    },
    [onDeleted, t, writeLedger],
  );

  async function renameBox(box: Box, name: string): Promise<void> {
    const result = await writeLedger((database) => saveBox(database, { ...box, name }));
    if (result.ok) setRenamedBox(null);
  }

  const showBoxMenu = useCallback(
    (box: Box): void => {
      showMenu({
        title: box.name,
        subtitle: describeContents(t, box),
        items: [
          {
            icon: 'add-circle-outline',
            tone: 'warning',
            label: t('boxes.detail.addOrders'),
            onPress: () => navigation.navigate('BoxOrderPicker', { boxId: box.id }),
          },
          {
            icon: 'text-outline',
            tone: 'neutral',
            label: t('common.rename'),
            onPress: () => setRenamedBox(box),
          },
          {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('boxes.deleteBox'),
            onPress: () => removeBox(box),
          },
        ],
      });
    },
    [navigation, removeBox, t],
  );

  return {
    showBoxMenu,
    renameSheet: renamedBox && (
      <BoxNameSheet
        title={t('boxes.renameBox')}
        initialText={renamedBox.name}
        onSubmit={(name) => renameBox(renamedBox, name)}
        onClose={() => setRenamedBox(null)}
      />
    ),
  };
}
