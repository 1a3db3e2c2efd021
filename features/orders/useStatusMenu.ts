import { useTranslation } from 'react-i18next';

import { showMenu } from '../../components/overlays/menuStore';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { listStatuses, type CustomStatus } from '../../lib/statuses/statuses';

interface StatusMenuRequest {
  /** Undefined when the orders have no status in common. */
  statusId?: string | null;
  /** The label of the option that selects null. */
  emptyLabel?: string;
  onSelect: (statusId: string | null) => unknown;
}

interface StatusMenu {
  /** Undefined while loading. */
  statuses: CustomStatus[] | undefined;
  showStatusMenu: (request: StatusMenuRequest) => void;
}

export function useStatusMenu(): StatusMenu {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: statuses } = useLedgerQuery(['statuses'], listStatuses);

  function showStatusMenu({
    statusId,
    emptyLabel = t('orders.noStatus'),
    onSelect,
  }: StatusMenuRequest): void {
    const options = [{ id: null, label: emptyLabel }, ...(statuses ?? [])];
    showMenu({
      title: t('orders.status'),
      items: [
        ...options.map(({ id, label }) => ({
          label,
          isChecked: id === statusId,
          onPress: () => onSelect(id),
        })),
        {
          label: t('orders.manageStatuses'),
          icon: 'options-outline',
          onPress: () => navigation.navigate('Statuses'),
        },
      ],
    });
  }

  return { statuses, showStatusMenu };
}
