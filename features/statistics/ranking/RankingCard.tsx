import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/layout/Stack';
import { LinkButton } from '../../../components/LinkButton';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { Touchable } from '../../../components/Touchable';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { StatisticsScope } from '../../../lib/statistics/overview';
import { listRanking } from '../../../lib/statistics/ranking';
import { ProductNote } from './ProductNote';
import { RankingChips, type RankingChoice } from './RankingChips';
import { RankingRow } from './RankingRow';

const ENTRY_COUNT = 5;

interface RankingCardProps {
  scope: StatisticsScope;
  choice: RankingChoice;
  onChangeChoice: (choice: RankingChoice) => void;
}

export function RankingCard({ scope, choice, onChangeChoice }: RankingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const request = { ...scope, ...choice };
  // The result carries its request, so that rows kept from the last one are not mislabelled.
  const query = useLedgerQuery(
    ['ranking', request],
    async (database) => ({ request, entries: await listRanking(database, request, ENTRY_COUNT) }),
    { keepsPrevious: true },
  );
  const ranking = query.isError ? undefined : query.data;

  return (
    <Card>
      <RankingChips isInCard choice={choice} onChange={onChangeChoice} />
      {ranking ? (
        <Column>
          {ranking.entries.map((entry, _index, [topEntry = entry]) => (
            <Touchable
              key={entry.id}
              style={styles.row}
              onPress={() =>
                navigation.navigate('RankingEntry', {
                  scope,
                  subject: ranking.request.subject,
                  id: entry.id,
                })
              }
            >
              <RankingRow entry={entry} topEntry={topEntry} request={ranking.request} />
            </Touchable>
          ))}
        </Column>
      ) : (
        <QueryFallback query={query} rowCount={2} />
      )}
      {choice.subject === 'product' && <ProductNote />}
      <Divider />
      <LinkButton
        label={t('common.seeAll')}
        onPress={() => navigation.navigate('Ranking', { scope, choice })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
