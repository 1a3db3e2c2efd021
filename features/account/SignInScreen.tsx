import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRestoreOffer } from '../backup/useRestoreOffer';
import { CodeEntry } from './CodeEntry';
import { EmailStep } from './EmailStep';
import { useSession } from './useSession';

/** Returns to the previous screen after signing in, unless the seller accepts a restore. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const offerRestore = useRestoreOffer();
  const [email, setEmail] = useState(() => useSession.getState().email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function finishSignIn(): Promise<void> {
    // The seller may have left the screen while the server was answering.
    if (!(await offerRestore()) && navigation.isFocused()) navigation.goBack();
  }

  if (!isCodeSent) return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
  return (
    <ScrollScreen
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle')}
      onLeadingPress={() => setIsCodeSent(false)}
    >
      <Card gap={14}>
        <ListRow
          icon="mail-unread-outline"
          tone="info"
          title={email}
          subtitle={t('account.code.sentTo')}
        />
        <CodeEntry email={email} onSignedIn={finishSignIn} />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('account.code.help')}
      </Text>
      <Button
        variant="plain"
        label={t('account.code.changeEmail')}
        onPress={() => setIsCodeSent(false)}
      />
    </ScrollScreen>
  );
}
