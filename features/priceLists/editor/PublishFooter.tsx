import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useSession } from '../../account/useSession';
import type { PublishState } from './usePublishList';

interface PublishFooterProps {
  state: PublishState;
  isRepublish: boolean;
  disabled: boolean;
  onPublish: () => Promise<void>;
  onCancel: () => void;
}

export function PublishFooter({
  state,
  isRepublish,
  disabled,
  onPublish,
  onCancel,
}: PublishFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useSession((session) => session.status === 'signedIn');

  if (state.phase === 'uploading') {
    const progressText = t('priceLists.preview.uploading', {
      completedCount: state.completedCount,
      photoCount: state.photoCount,
    });
    return (
      <Row grow gap={16}>
        <Column grow gap={8}>
          <Text variant="detail" weight="medium">
            {progressText}
          </Text>
          <ProgressBar
            fraction={state.completedCount / state.photoCount}
            label={progressText}
            color="accent"
          />
        </Column>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </Row>
    );
  }
  const isSending = state.phase === 'sending';
  const publishLabel = t(
    isRepublish ? 'priceLists.preview.republish' : 'priceLists.preview.publish',
  );
  return (
    <Column grow gap={10}>
      {state.phase === 'failed' && <Notice tone="danger" message={state.message} />}
      {isSignedIn ? (
        <Button
          icon="cloud-upload-outline"
          label={isSending ? t('priceLists.preview.publishing') : publishLabel}
          disabled={disabled || isSending}
          onPress={onPublish}
        />
      ) : (
        <Button
          label={t('priceLists.preview.signIn')}
          disabled={disabled}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Column>
  );
}
