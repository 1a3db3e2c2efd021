import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { deleteRevokedList, getPublishedList } from '../../lib/priceLists/publishedLists';
import { CodeCard } from './CodeCard';
import { buildShareText, describeListContents } from './listText';
import { LiveListActions } from './LiveListActions';

export function PriceListDetailScreen({
  route,
}: StaticScreenProps<{ code: string }>): ReactElement {
  const { code } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sharing } = useServices();
  const writeLedger = useLedgerWrite();
  const query = useLedgerQuery(['priceList', code], (database) => getPublishedList(database, code));
  const list = query.data;

  async function removeList(): Promise<void> {
    const result = await writeLedger((database) => deleteRevokedList(database, code), {
      message: t('priceLists.detail.removed'),
    });
    if (result.ok) navigation.goBack();
  }

  if (!list) {
    return (
      <ScrollScreen title={t('priceLists.untitled')}>
        {list === null ? (
          <EmptyState icon="pricetags-outline" title={t('priceLists.detail.missingTitle')} />
        ) : (
          <QueryFallback query={query} rowCount={3} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={list.title ?? t('priceLists.untitled')}
      subtitle={describeListContents(list, t)}
      overlapsHeader
      footer={
        list.revoked ? (
          <Button
            grow
            label={t('priceLists.detail.publishAgain')}
            onPress={() => navigation.navigate('PriceListEditor', { code, startsAtPreview: true })}
          />
        ) : (
          <Button
            grow
            icon="share-outline"
            label={t('priceLists.detail.share')}
            onPress={() => sharing.shareText(buildShareText(list, t))}
          />
        )
      }
    >
      <CodeCard list={list} />
      {list.revoked ? (
        <Button
          variant="plain"
          icon="trash-outline"
          label={t('priceLists.detail.remove')}
          onPress={removeList}
        />
      ) : (
        <LiveListActions key={code} list={list} />
      )}
    </ScrollScreen>
  );
}
