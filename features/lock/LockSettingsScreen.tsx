import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { requestChoice } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { EmptyState } from '../../components/states/EmptyState';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSession } from '../account/useSession';
import { removePattern, useHasPattern } from './lockStore';
import { useConfirmPattern } from './useConfirmPattern';

export function LockSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStackNavigation();
  const hasPattern = useHasPattern();
  const email = useSession((session) => session.email);
  const confirmPattern = useConfirmPattern();

  async function handleSet(): Promise<void> {
    if (email !== null) return navigation.navigate('PatternSetup');
    const choice = await requestChoice({
      icon: 'key-outline',
      tone: 'warning',
      title: t('lock.settings.signInFirstTitle'),
      message: t('lock.settings.signInFirstMessage'),
      choices: [
        { value: 'SignIn', label: t('lock.settings.signIn') },
        { value: 'PatternSetup', label: t('lock.settings.setWithoutSignIn'), variant: 'secondary' },
      ],
    });
    if (choice) navigation.navigate(choice);
  }

  async function handleChange(): Promise<void> {
    if (await confirmPattern()) navigation.navigate('PatternSetup');
  }

  async function handleRemove(): Promise<void> {
    if (!(await confirmPattern())) return;
    try {
      await removePattern(services);
      showToast({ message: t('lock.settings.removed'), tone: 'success' });
    } catch {
      showToast({ message: t('lock.settings.removeFailed'), tone: 'danger' });
    }
  }

  const footer = hasPattern ? (
    <>
      <Button grow variant="danger" label={t('lock.settings.remove')} onPress={handleRemove} />
      <Button grow label={t('lock.settings.change')} onPress={handleChange} />
    </>
  ) : (
    <Button
      grow
      icon="lock-closed-outline"
      label={t('lock.settings.set')}
      onPress={() => void handleSet()}
    />
  );

  return (
    <ScrollScreen
      title={t('lock.title')}
      subtitle={t(hasPattern ? 'lock.on' : 'lock.off')}
      footer={footer}
    >
      <Card>
        <EmptyState
          icon={hasPattern ? 'lock-closed-outline' : 'lock-open-outline'}
          tone={hasPattern ? 'success' : 'highlight'}
          title={t(hasPattern ? 'lock.settings.onTitle' : 'lock.settings.offTitle')}
          message={t('lock.settings.description')}
        />
      </Card>
      <Card>
        <ListRow
          icon="key-outline"
          tone={email ? 'success' : 'warning'}
          title={t('lock.settings.recoveryTitle')}
          subtitle={
            email
              ? t('lock.settings.recoveryMessage', { email })
              : t('lock.settings.noRecoveryMessage')
          }
          trailing={
            email ? null : (
              <LinkButton
                label={t('lock.settings.signIn')}
                onPress={() => navigation.navigate('SignIn')}
              />
            )
          }
        />
        <ListRow
          icon="eye-off-outline"
          tone="info"
          title={t('lock.settings.switcherTitle')}
          subtitle={t('lock.settings.switcherMessage')}
        />
      </Card>
    </ScrollScreen>
  );
}
