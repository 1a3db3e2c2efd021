import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useDialogStore } from '../../components/overlays/dialogStore';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useTheme } from '../../hooks/useTheme';
import { useAccountActions } from './useAccountActions';
import type { Credentials } from './useSession';

function ActionRow({
  onPress,
  ...rowProps
}: Omit<ListRowProps, 'onPress'> & { onPress: () => Promise<void> }): ReactElement {
  const { colors } = useTheme();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return (
    <ListRow
      {...rowProps}
      onPress={handlePress}
      trailing={
        isBusy && !isDialogOpen ? <ActivityIndicator color={colors.muted} aria-hidden /> : undefined
      }
    />
  );
}

export function AccountCard({ credentials }: { credentials: Credentials }): ReactElement {
  const { t } = useTranslation();
  const { signOut, deleteAccount } = useAccountActions(credentials);
  return (
    <Card title={t('account.title')}>
      <ListRow icon="person-outline" title={credentials.email} subtitle={t('account.signedIn')} />
      <ActionRow
        icon="log-out-outline"
        tone="neutral"
        title={t('account.signOut.action')}
        subtitle={t('account.signOut.detail')}
        onPress={signOut}
      />
      <ActionRow
        icon="trash-outline"
        tone="danger"
        titleColor="danger"
        title={t('account.deletion.action')}
        subtitle={t('account.deletion.detail')}
        onPress={deleteAccount}
      />
    </Card>
  );
}
