import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/PagedList';
import { usePagedLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { StatisticsScope } from '../../../lib/statistics/overview';
import { listRankingPage } from '../../../lib/statistics/ranking';
import { NoOrdersState } from '../NoOrdersState';
import { usePeriodFormat } from '../usePeriodFormat';
import { ProductNote } from './ProductNote';
import { RankingChips, type RankingChoice } from './RankingChips';
import { RankingRow } from './RankingRow';

type RankingScreenProps = StaticScreenProps<{ scope: StatisticsScope; choice: RankingChoice }>;

export function RankingScreen({ route: { params } }: RankingScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatPeriod = usePeriodFormat();
  const [choice, setChoice] = useState(params.choice);
  const { scope } = params;
  const request = { ...scope, ...choice };
  // Each row carries its request, so that rows kept from the last one are not mislabelled.
  const query = usePagedLedgerQuery(
    ['ranking', request],
    async (database, cursor: number | null) => {
      const page = await listRankingPage(database, request, cursor);
      return { ...page, items: page.items.map((entry) => ({ entry, request })) };
    },
  );

  return (
    <Screen
      title={t(`statistics.ranking.titles.${choice.subject}`)}
      subtitle={formatPeriod(scope.period)}
    >
      <RankingChips choice={choice} onChange={setChoice} />
      <PagedList
        query={query}
        resetKey={choice}
        keyExtractor={({ entry }) => entry.id}
        header={
          choice.subject === 'product' && query.rows?.length ? (
            <View style={styles.note}>
              <ProductNote />
            </View>
          ) : null
        }
        empty={<NoOrdersState />}
        renderItem={({ item, index }) => (
          <PressableCard
            onPress={() =>
              navigation.navigate('RankingEntry', {
                scope,
                subject: item.request.subject,
                id: item.entry.id,
              })
            }
          >
            <RankingRow {...item} topEntry={(query.rows?.[0] ?? item).entry} rank={index + 1} />
          </PressableCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: 10 } });
