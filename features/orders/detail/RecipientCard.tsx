import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import { Avatar } from '../../../components/Tile';
import { useCopyText } from '../../../hooks/useCopyText';
import { getRecipient, type Order } from '../../../lib/orders/order';
import { useOpenRelated } from './useOpenRelated';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { openContact } = useOpenRelated();
  const copyText = useCopyText();
  const { contact } = order;
  const { name, phone, address } = getRecipient(order);
  const details = [
    name !== contact.name && t('orders.detail.sendTo', { name }),
    phone,
    address,
  ].filter(Boolean);
  const priceNote =
    contact.agentLevel === null
      ? t('orders.editor.customerPrices')
      : t('orders.editor.agentPrices', { level: contact.agentLevel });
  return (
    <Card>
      <Row gap={0}>
        <Column grow>
          <ListRow
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={details.join('\n') || priceNote}
            trailing={phone || address ? null : undefined}
            onPress={() => openContact(contact.id)}
          />
        </Column>
        {phone || address ? (
          <IconButton
            icon="copy-outline"
            label={t('orders.detail.copyAddress')}
            onPress={() => copyText([name, phone, address].filter(Boolean).join('\n'))}
          />
        ) : null}
      </Row>
    </Card>
  );
}
