import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { DetailListHeader } from '../../../components/layout/DetailListHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { MetricRow } from '../../../components/MetricRow';
import { getProfitColor } from '../../../components/ProfitText';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { ValueRow } from '../../../components/ValueRow';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatMoney } from '../../../lib/money/format';
import type { StatisticsScope } from '../../../lib/statistics/overview';
import {
  getRankingEntry,
  type RankingEntry,
  type RankingSubject,
} from '../../../lib/statistics/ranking';
import { formatMargin } from '../formatMargin';
import { NoOrdersState } from '../NoOrdersState';
import { ScopeOrderList } from '../ScopeOrderList';
import { usePeriodFormat } from '../usePeriodFormat';
import { ProductNote } from './ProductNote';

type RankingEntryScreenProps = StaticScreenProps<{
  scope: StatisticsScope;
  subject: RankingSubject;
  id: string;
}>;

function FiguresCard({
  entry,
  currency,
  subject,
}: {
  entry: RankingEntry;
  currency: string;
  subject: RankingSubject;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <MetricRow
        metrics={[
          { label: t('statistics.metrics.sale'), value: formatMoney(entry.sale, currency) },
          { label: t('statistics.metrics.cost'), value: formatMoney(entry.cost, currency) },
          {
            label: t('statistics.metrics.profit'),
            value: formatMoney(entry.profit, currency, { signed: true }),
            color: getProfitColor(entry.profit),
          },
        ]}
      />
      <Divider />
      <ValueRow label={t('statistics.metrics.margin')} value={formatMargin(entry)} />
      {subject === 'product' && <ProductNote />}
    </Card>
  );
}

/** One product's or contact's figures and orders for a period. */
export function RankingEntryScreen({ route }: RankingEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatPeriod = usePeriodFormat();
  const { scope, subject, id } = route.params;
  const query = useLedgerQuery(['rankingEntry', scope, subject, id], (database) =>
    getRankingEntry(database, scope, subject, id),
  );
  const entry = query.isError ? undefined : query.data;
  const isProduct = subject === 'product';

  function openSubject(): void {
    if (isProduct) navigation.navigate('ProductDetail', { productId: id });
    else navigation.navigate('ContactDetail', { contactId: id });
  }

  if (!entry) {
    return (
      <ScrollScreen title={t('statistics.title')} subtitle={formatPeriod(scope.period)}>
        {entry === null ? <NoOrdersState /> : <QueryFallback query={query} />}
      </ScrollScreen>
    );
  }
  return (
    <Screen
      title={entry.name}
      subtitle={`${formatPeriod(scope.period)} · ${t('common.itemCount', { count: entry.quantity })}`}
      actions={[
        {
          icon: isProduct ? 'pricetag-outline' : 'person-outline',
          label: t(`statistics.ranking.open.${subject}`),
          onPress: openSubject,
        },
      ]}
    >
      <ScopeOrderList
        scope={scope}
        filter={isProduct ? { productId: id } : { contactId: id }}
        header={
          <DetailListHeader listTitle={t('common.tabs.Orders')}>
            <FiguresCard entry={entry} currency={scope.currency} subject={subject} />
          </DetailListHeader>
        }
      />
    </Screen>
  );
}
