import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/overlays/toastStore';
import { Text } from '../../../components/Text';
import { Avatar, IconTile } from '../../../components/Tile';
import type { Tone } from '../../../constants/colors';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { Contact } from '../../../lib/contacts/contact';
import { buildCallUrl } from '../../../lib/contacts/phone';

interface DetailRowProps {
  icon: IconName;
  tone: Tone;
  text: string;
  children?: ReactNode;
}

function DetailRow({ icon, tone, text, children }: DetailRowProps): ReactElement {
  return (
    <Row gap={12}>
      <IconTile icon={icon} tone={tone} size={38} />
      <Column grow>
        <Text variant="detail" selectable>
          {text}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function ContactDetailsCard({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const { links } = useServices();
  const copyText = useCopyText();
  const { id, name, phone, address, note } = contact;
  const callUrl = phone === null ? null : buildCallUrl(phone);

  function startCall(url: string): Promise<void> {
    return links
      .openUrl(url)
      .catch(() => showToast({ tone: 'danger', message: t('contacts.detail.callFailed') }));
  }

  return (
    <Card gap={8}>
      <ListRow
        leading={<Avatar name={name} size={38} />}
        title={name}
        subtitle={t('contacts.detail.added', { date: formatDate(contact.createdAt) })}
      />
      {phone !== null && (
        <DetailRow icon="phone-portrait-outline" tone="success" text={phone}>
          {callUrl !== null && (
            <IconButton
              icon="call-outline"
              label={t('contacts.detail.call', { phone })}
              onPress={() => startCall(callUrl)}
            />
          )}
        </DetailRow>
      )}
      {address !== null && (
        <DetailRow icon="location-outline" tone="info" text={address}>
          {/* Courier apps fill a whole label from one pasted line of name, phone and address. */}
          <IconButton
            icon="copy-outline"
            label={t('contacts.detail.copyAddress')}
            onPress={() =>
              copyText([name, phone, address].filter(Boolean).join(t('common.listSeparator')))
            }
          />
        </DetailRow>
      )}
      {phone === null && address === null && (
        <ListRow
          icon="location-outline"
          tone="info"
          title={t('contacts.detail.addDetails')}
          subtitle={t('contacts.detail.addDetailsDescription')}
          onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
        />
      )}
      {note !== null && <DetailRow icon="reader-outline" tone="warning" text={note} />}
    </Card>
  );
}
