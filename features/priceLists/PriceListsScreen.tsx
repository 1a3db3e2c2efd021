import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { listPublishedLists } from '../../lib/priceLists/publishedLists';
import { describeApiError, isOfflineError } from '../account/describeApiError';
import { useSession } from '../account/useSession';
import { PriceListCard } from './PriceListCard';
import { useListSync } from './useListSync';

export function PriceListsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const { data: lists, isError, refetch } = useLedgerQuery(['priceLists'], listPublishedLists);
  const sync = useListSync();
  const liveCount = lists?.filter((list) => !list.revoked).length;

  function renderNotice(): ReactElement | null {
    if (!isSignedIn) {
      return (
        <Notice
          message={t('priceLists.signInToSee')}
          action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      );
    }
    if (!sync.isError || !lists?.length) return null;
    return (
      <Notice
        tone="warning"
        message={t('priceLists.syncFailed', { reason: describeApiError(sync.error, t) })}
        action={{ label: t('common.retry'), onPress: () => sync.refetch() }}
      />
    );
  }

  // The server may hold lists that this ledger lacks, so "none" needs its answer.
  function renderEmptyState(): ReactElement {
    if (sync.isLoading) return <Skeleton rowCount={3} />;
    if (sync.isError)
      return (
        <ErrorState
          isOffline={isOfflineError(sync.error)}
          message={describeApiError(sync.error, t)}
          onRetry={() => sync.refetch()}
        />
      );
    return (
      <EmptyState
        icon="share-social-outline"
        title={t('priceLists.emptyTitle')}
        message={t('priceLists.emptyMessage')}
      />
    );
  }

  const notice = renderNotice();
  return (
    <Screen
      title={t('priceLists.title')}
      subtitle={liveCount ? t('priceLists.liveCount', { count: liveCount }) : undefined}
      actions={[
        {
          icon: 'keypad-outline',
          label: t('priceLists.lookup.title'),
          onPress: () => navigation.navigate('PriceListLookup'),
        },
      ]}
      footer={
        <Button
          grow
          icon="add"
          label={t('priceLists.newList')}
          onPress={() => navigation.navigate('PriceListEditor')}
        />
      }
    >
      <PagedList
        query={{ rows: lists, isError, refetch }}
        header={
          <View style={styles.header}>{notice && <View style={styles.notice}>{notice}</View>}</View>
        }
        empty={renderEmptyState()}
        keyExtractor={(list) => list.code}
        renderItem={({ item }) => (
          <PriceListCard
            list={item}
            onPress={() => navigation.navigate('PriceListDetail', { code: item.code })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6 },
  notice: { paddingBottom: spacing.cardGap },
});
