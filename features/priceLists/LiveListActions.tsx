import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PublishedList } from '../../lib/priceLists/publishedLists';
import { useSession } from '../account/useSession';
import { useRevokeList } from './useRevokeList';

export function LiveListActions({ list }: { list: PublishedList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const { code, accountEmail, changedItemCount } = list;
  const { confirmAndRevoke, isRevoking, failureMessage } = useRevokeList(code);
  const isSignedIn = session.status === 'signedIn';
  // The server answers another account's revoke like that of a list that is already revoked.
  const isOwner = isSignedIn && session.email === accountEmail;
  const previewRepublish = (): void =>
    navigation.navigate('PriceListEditor', { code, startsAtPreview: true });

  return (
    <>
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      {!isOwner && (
        <Notice
          message={t('priceLists.detail.signInAs', { email: accountEmail })}
          action={
            isSignedIn
              ? undefined
              : { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }
          }
        />
      )}
      {changedItemCount > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('priceLists.detail.changed', { count: changedItemCount })}
        />
      )}
      <Card>
        {isOwner && (
          <ListRow
            icon="sync-outline"
            tone={changedItemCount > 0 ? 'warning' : 'success'}
            title={t('priceLists.preview.republish')}
            subtitle={t('priceLists.detail.republishDetail')}
            onPress={previewRepublish}
          />
        )}
        {isOwner && (
          <ListRow
            icon="create-outline"
            title={t('priceLists.detail.edit')}
            subtitle={t('priceLists.detail.editDetail')}
            onPress={() => navigation.navigate('PriceListEditor', { code })}
          />
        )}
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('priceLists.detail.view')}
          onPress={() => navigation.navigate('PriceListViewer', { code })}
        />
        {isOwner && (
          <ListRow
            icon="ban-outline"
            tone="danger"
            titleColor="danger"
            title={t(isRevoking ? 'priceLists.detail.revoking' : 'priceLists.detail.revoke')}
            subtitle={t('priceLists.detail.revokeDetail')}
            onPress={isRevoking ? undefined : confirmAndRevoke}
          />
        )}
      </Card>
    </>
  );
}
