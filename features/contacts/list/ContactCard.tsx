import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge } from '../../../components/Badge';
import { PressableCard } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { Avatar } from '../../../components/Tile';
import { TOUCH_TARGET } from '../../../constants/theme';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { ContactTotals, ContactWithTotals } from '../../../lib/contacts/contact';
import { describeBalance } from '../describeBalance';
import { useContactMenu } from './useContactMenu';

interface ContactCardProps {
  contact: ContactWithTotals;
}

/** The balances move under the name when less than this width would be left for it. */
const MIN_IDENTITY_WIDTH = 110;

function Balances({ totals }: { totals: ContactTotals[] }): ReactElement {
  const { t } = useTranslation();
  const openTotals = totals.filter(({ balance }) => balance !== 0);
  return (
    <Column align="flex-end" style={styles.balances}>
      {openTotals.length === 0 && (
        <Badge tone="success" icon="checkmark-circle" label={t('contacts.balance.settled')} />
      )}
      {openTotals.map((currencyTotals) => {
        const { label, value, color } = describeBalance(currencyTotals, t);
        return (
          <Column key={currencyTotals.saleCurrency} align="flex-end">
            <Text variant="amount" color={color}>
              {value}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        );
      })}
    </Column>
  );
}

export const ContactCard = memo(function ContactCard({ contact }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatDay } = useDateFormat();
  const navigation = useStackNavigation();
  const openContactMenu = useContactMenu();
  const { name, agentLevel, lastOrderDate, totals } = contact;
  const orderCount = totals.reduce((sum, currencyTotals) => sum + currencyTotals.orderCount, 0);
  return (
    <PressableCard
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
      onLongPress={() => openContactMenu(contact)}
    >
      <Row gap={12} align="flex-start">
        <Avatar name={name} />
        <Row grow wrap gap={6} style={styles.details}>
          <Column gap={2} style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
            <Text variant="label" numberOfLines={2}>
              {name}
              {agentLevel !== null && (
                <Text variant="caption" weight="semibold" color="highlight">
                  {` · ${t('common.level', { level: agentLevel })}`}
                </Text>
              )}
            </Text>
            <Text variant="caption" color="muted">
              {lastOrderDate === null
                ? t('contacts.noOrders')
                : `${t('common.orderCount', { count: orderCount })} · ${formatDay(lastOrderDate)}`}
            </Text>
          </Column>
          {orderCount > 0 && <Balances totals={totals} />}
        </Row>
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  details: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  identity: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  balances: { flexShrink: 1, marginLeft: 'auto' },
});
