import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import type { TrackingPage } from '../../lib/tracking/carriers';

interface CarrierPageLinkProps {
  page: TrackingPage;
  carrierName: string;
  trackingNumber: string;
}

export function CarrierPageLink({
  page,
  carrierName,
  trackingNumber,
}: CarrierPageLinkProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, links } = useServices();

  async function openPage(): Promise<void> {
    if (!page.includesNumber) {
      await clipboard.copy(trackingNumber);
      showToast({ message: t('tracking.pasteOnPage') });
    }
    await links
      .openUrl(page.url)
      .catch(() => showToast({ tone: 'danger', message: t('tracking.openPageFailed') }));
  }

  return (
    <>
      <Divider />
      <Row justify="center">
        <LinkButton
          label={t('tracking.openPage', { carrier: carrierName })}
          icon="open-outline"
          color="primary"
          onPress={openPage}
        />
      </Row>
    </>
  );
}
