import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout/Stack';
import { showMenu } from '../../../components/overlays/menuStore';
import { spacing } from '../../../constants/theme';
import {
  RANKING_METRICS,
  RANKING_SUBJECTS,
  type RankingRequest,
} from '../../../lib/statistics/ranking';

export type RankingChoice = Pick<RankingRequest, 'subject' | 'metric'>;

interface RankingChipsProps {
  choice: RankingChoice;
  onChange: (choice: RankingChoice) => void;
  isInCard?: boolean;
}

/** Under this window width, at normal text size, regular chips do not fit on a card's line. */
const MIN_REGULAR_WIDTH = 360;

export function RankingChips({ choice, onChange, isInCard }: RankingChipsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isDense = width / fontScale < MIN_REGULAR_WIDTH;
  const metricLabel = t(`statistics.metrics.${choice.metric}`);

  function openMetricMenu(): void {
    showMenu({
      title: t('statistics.ranking.rankBy'),
      items: RANKING_METRICS.map((metric) => ({
        label: t(`statistics.metrics.${metric}`),
        isChecked: metric === choice.metric,
        onPress: () => onChange({ ...choice, metric }),
      })),
    });
  }

  return (
    <Row wrap gap={6} style={[styles.chips, isInCard ? styles.cardChips : styles.screenChips]}>
      <Row wrap gap={6} style={styles.subjects}>
        {RANKING_SUBJECTS.map((subject) => (
          <Chip
            key={subject}
            label={t(`statistics.ranking.subjects.${subject}`)}
            accessibilityLabel={t(`statistics.ranking.titles.${subject}`)}
            isDense={isDense}
            isSelected={subject === choice.subject}
            onPress={() => onChange({ ...choice, subject })}
          />
        ))}
      </Row>
      <Chip
        label={metricLabel}
        accessibilityLabel={t('statistics.ranking.rankedBy', { metric: metricLabel })}
        isDense={isDense}
        opensPicker
        onPress={openMetricMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  cardChips: { marginVertical: -5 },
  screenChips: { marginTop: 7, paddingHorizontal: spacing.gutter },
  subjects: { flexGrow: 1, flexShrink: 1, rowGap: 0 },
});
