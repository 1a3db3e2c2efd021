import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { showMenu } from '../../components/overlays/menuStore';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useTimestampFormat } from '../../hooks/useTimestampFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { CARRIERS } from '../../lib/tracking/carriers';
import type { TrackingEvent } from '../../lib/tracking/trackingHistory';

interface ParcelRowProps {
  trackingNumber: string;
  /** Empty when the carrier is unknown. */
  carrierName: string;
  chosenCarrierCode: string | null;
  latestEvent: TrackingEvent | undefined;
  onChangeCarrier: (carrierCode: string | null) => unknown;
}

/** The carrier and number, with the actions that pass them on to the customer. */
export function ParcelRow({
  trackingNumber,
  carrierName,
  chosenCarrierCode,
  latestEvent,
  onChangeCarrier,
}: ParcelRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const { formatFullTimestamp } = useTimestampFormat();
  const copyText = useCopyText();

  function chooseCarrier(): void {
    const options = [
      { code: null, label: t('tracking.automatic') },
      ...CARRIERS.map(({ code, names }) => ({ code, label: names[language] })),
    ];
    showMenu({
      title: t('tracking.carrier'),
      subtitle: trackingNumber,
      items: options.map(({ code, label }) => ({
        label,
        isChecked: code === chosenCarrierCode,
        onPress: () => onChangeCarrier(code),
      })),
    });
  }

  function shareStatus(): Promise<void> {
    const lines = [
      t('tracking.shareHeading', { parcel: `${carrierName} ${trackingNumber}`.trim() }),
    ];
    if (latestEvent) {
      lines.push(
        t('tracking.shareEvent', {
          description: latestEvent.description,
          time: formatFullTimestamp(latestEvent.time),
        }),
      );
    }
    return sharing.shareText(lines.join('\n'));
  }

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        aria-label={
          carrierName
            ? t('tracking.changeCarrier', { carrier: carrierName })
            : t('tracking.chooseCarrier')
        }
        accessibilityHint={trackingNumber}
        onPress={chooseCarrier}
        style={styles.parcel}
      >
        <Column>
          <Row gap={3}>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.carrier}>
              {carrierName || t('tracking.chooseCarrier')}
            </Text>
            <Icon name="chevron-down" size={13} color="muted" />
          </Row>
          <Text variant="label" color="primary">
            {trackingNumber}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="copy-outline"
        label={t('tracking.copyNumber')}
        onPress={() => copyText(trackingNumber)}
      />
      <IconButton icon="share-outline" label={t('tracking.shareStatus')} onPress={shareStatus} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingLeft: 12,
    paddingRight: 2,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.neutralTint,
  },
  parcel: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  carrier: { flexShrink: 1 },
}));
