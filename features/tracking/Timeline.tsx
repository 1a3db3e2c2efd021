import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TrackingEvent } from '../../lib/tracking/trackingHistory';

const COLLAPSED_EVENT_COUNT = 3;

/** `events` are newest first. */
export function Timeline({ events }: { events: TrackingEvent[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Column gap={12}>
      <View role="list">
        {visibleEvents.map(({ time, description }, index) => {
          const isLatest = index === 0;
          const isLast = index === visibleEvents.length - 1;
          return (
            <Row key={index} role="listitem" accessible align="stretch">
              <View style={styles.rail}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <Column grow style={!isLast && styles.spacedEvent}>
                <Text variant="detail" weight={isLatest ? 'semibold' : 'regular'}>
                  {description}
                </Text>
                <Text variant="caption" color="muted">
                  {formatDateTime(time)}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
      {events.length > COLLAPSED_EVENT_COUNT && (
        <Row style={styles.toggle}>
          <LinkButton
            label={
              isExpanded ? t('tracking.showFewer') : t('tracking.showAll', { count: events.length })
            }
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { width: 12, alignItems: 'center', paddingTop: 4 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.track },
  latestDot: { backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, marginTop: 4, borderRadius: 1, backgroundColor: colors.border },
  spacedEvent: { paddingBottom: 10 },
  toggle: { paddingLeft: 20 },
}));
