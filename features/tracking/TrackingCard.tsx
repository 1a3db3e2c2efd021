import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDatabase } from '../../hooks/useDatabase';
import { useTimestampFormat } from '../../hooks/useTimestampFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { buildTrackingPage, findCarrier } from '../../lib/tracking/carriers';
import { buildTrackingRequest, type Parcel } from '../../lib/tracking/trackingRequest';
import { CarrierPageLink } from './CarrierPageLink';
import { ParcelRow } from './ParcelRow';
import { Timeline } from './Timeline';
import { buildHistoryQuery, buildLookupQuery, classifyTrackingError } from './trackingQueries';

export interface TrackingCardProps extends Parcel {
  /** Defaults to "Tracking"; an order passes its box's name for the box's parcel. */
  title?: string;
  onChangeCarrier: (carrierCode: string | null) => unknown;
}

/** Shows a parcel's stored events at once, and looks for newer ones. */
export function TrackingCard({
  title,
  onChangeCarrier,
  ...parcel
}: TrackingCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatShortTimestamp } = useTimestampFormat();
  const database = useDatabase();
  const { tracking } = useServices();
  const request = buildTrackingRequest(parcel);
  const { trackingNumber } = request;
  const { data: history } = useQuery(buildHistoryQuery(database, trackingNumber));
  const lookup = useQuery(buildLookupQuery(database, tracking, request));

  const events = history?.events ?? [];
  const carrier = findCarrier(request.carrierCode ?? history?.carrier);
  const carrierName = carrier?.names[language] ?? history?.carrier ?? '';
  const page = buildTrackingPage(carrier, trackingNumber);
  const failure = lookup.isError && !lookup.isFetching ? classifyTrackingError(lookup.error) : null;
  const isPhoneMissing = carrier?.needsPhoneSuffix && !request.phoneSuffix;
  const lastUpdatedText = history
    ? t('tracking.lastUpdated', { time: formatShortTimestamp(history.fetchedAt) })
    : undefined;

  return (
    <Card
      title={title ?? t('tracking.title')}
      trailing={lookup.isFetching ? t('tracking.checking') : lastUpdatedText}
    >
      <ParcelRow
        trackingNumber={trackingNumber}
        carrierName={carrierName}
        chosenCarrierCode={parcel.carrierCode}
        latestEvent={events[0]}
        onChangeCarrier={onChangeCarrier}
      />
      {failure === 'notConfigured' && (
        <Notice tone="neutral" message={t('tracking.failure.notConfigured')} />
      )}
      {failure && failure !== 'notConfigured' && (
        <Notice
          tone="warning"
          icon={failure === 'offline' ? 'cloud-offline-outline' : undefined}
          message={t(`tracking.failure.${failure}`)}
          action={{ label: t('common.retry'), onPress: () => lookup.refetch() }}
        />
      )}
      {events.length > 0 && <Timeline events={events} />}
      {history && events.length === 0 && !failure && (
        <ListRow
          icon="time-outline"
          tone="info"
          title={t('tracking.noInformation')}
          subtitle={
            isPhoneMissing
              ? t('tracking.phoneNeeded', { carrier: carrierName })
              : t('tracking.noInformationHint')
          }
        />
      )}
      {page && (
        <CarrierPageLink page={page} carrierName={carrierName} trackingNumber={trackingNumber} />
      )}
    </Card>
  );
}
