import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatListCode, parseListCode } from '../../lib/priceLists/listCode';
import { ListView } from './ListView';
import { useSharedList } from './useSharedList';

function UnavailableList({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen title={t('priceLists.untitled')} subtitle={subtitle}>
      <EmptyState
        icon="unlink-outline"
        tone="warning"
        title={t('priceLists.viewer.unavailableTitle')}
        message={t('priceLists.viewer.unavailableMessage')}
        action={{
          label: t('priceLists.viewer.enterAnother'),
          onPress: () => navigation.popTo('PriceListLookup'),
        }}
      />
    </ScrollScreen>
  );
}

function SharedList({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const state = useSharedList(code);
  const { list, checkResult, checkAgain } = state;
  if (checkResult === 'unavailable') return <UnavailableList subtitle={formatListCode(code)} />;
  if (list) return <ListView {...state} list={list} />;
  return (
    <ScrollScreen title={t('priceLists.untitled')} subtitle={formatListCode(code)}>
      {checkResult === 'offline' || checkResult === 'failed' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="info"
          title={t('common.needsNetwork')}
          message={t(`priceLists.viewer.needsNetwork.${checkResult}`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: checkAgain }}
        />
      ) : (
        <Skeleton />
      )}
    </ScrollScreen>
  );
}

/** `code` may come from a deep link, so it is parsed before it reaches a URL or a file name. */
export function PriceListViewerScreen({
  route,
}: StaticScreenProps<{ code: string }>): ReactElement {
  const code = parseListCode(route.params.code);
  return code ? <SharedList key={code} code={code} /> : <UnavailableList />;
}
