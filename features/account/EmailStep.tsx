import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { parseEmail } from '../../lib/backup/signInInput';
import { ApiError } from '../../services/api/apiError';
import { useConfirmPattern } from '../lock/useConfirmPattern';
import { describeApiError } from './describeApiError';
import { useSession } from './useSession';

const BENEFITS = [
  { name: 'backup', icon: 'cloud-done-outline', tone: 'success' },
  { name: 'priceLists', icon: 'pricetags-outline', tone: 'highlight' },
  { name: 'lock', icon: 'key-outline', tone: 'warning' },
] as const;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { backup } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useSession();
  const confirmPattern = useConfirmPattern();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async (values) => {
    const email = parseEmail(values.email);
    // The last address can reset the pattern, so only the pattern's owner may change it.
    if (email === null || (email !== session.email && !(await confirmPattern()))) return;
    try {
      await backup.requestCode(email, language);
      onCodeSent(email);
    } catch (error) {
      const isRefusedAddress = error instanceof ApiError && error.code === 'validation_failed';
      setError('email', {
        message: isRefusedAddress ? t('account.email.invalid') : describeApiError(error, t),
      });
    }
  });

  return (
    <ScrollScreen
      title={t('account.signIn')}
      subtitle={t('account.email.subtitle')}
      footer={
        <Button
          grow
          icon="mail-outline"
          label={t('account.email.send')}
          disabled={formState.isSubmitting}
          onPress={() => sendCode()}
        />
      }
    >
      {session.status === 'expired' && (
        <Notice tone="warning" message={t('account.expiredNotice')} />
      )}
      <Card title={t('account.email.title')}>
        <FormTextField
          control={control}
          name="email"
          label={t('account.email.label')}
          placeholder={t('account.email.placeholder')}
          hint={t('account.email.hint')}
          validate={(text) => (parseEmail(text) === null ? t('account.email.invalid') : undefined)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void sendCode()}
        />
      </Card>
      <Card title={t('account.benefits.title')}>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.benefits.${name}.title`)}
            subtitle={t(`account.benefits.${name}.detail`)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
