import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipBar } from '../../../components/Chip';
import { Row } from '../../../components/layout/Stack';
import { showMenu } from '../../../components/overlays/menuStore';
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

export function RankingChips({ choice, onChange, isInCard }: RankingChipsProps): ReactElement {
  const { t } = useTranslation();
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
    <ChipBar isInCard={isInCard}>
      <Row gap={6} style={styles.subjects}>
        {RANKING_SUBJECTS.map((subject) => (
          <Chip
            key={subject}
            label={t(`statistics.ranking.subjects.${subject}`)}
            accessibilityLabel={t(`statistics.ranking.titles.${subject}`)}
            isSelected={subject === choice.subject}
            onPress={() => onChange({ ...choice, subject })}
          />
        ))}
      </Row>
      <Chip
        label={metricLabel}
        accessibilityLabel={t('statistics.ranking.rankedBy', { metric: metricLabel })}
        opensPicker
        onPress={openMetricMenu}
      />
    </ChipBar>
  );
}

const styles = StyleSheet.create({ subjects: { flexGrow: 1 } });
