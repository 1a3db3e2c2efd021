import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import type { ColorName, Tone } from '../../constants/colors';
import { formatPercent } from '../../lib/money/percent';

export const SUMMARY_PADDING = 12;
export const SUMMARY_TILE_SIZE = 38;
export const SUMMARY_TILE_GAP = 9;

export interface SummaryFigure {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  /** Basis points, or null when there is nothing to compare with. */
  change: number | null;
  valueColor?: ColorName;
  /** The change is neither good nor bad, as for a cost that follows sales. */
  isChangeNeutral?: boolean;
}

interface SummaryCardProps {
  figure: SummaryFigure;
  /** Puts the value under the tile, where it has the card's whole width. */
  isStacked: boolean;
}

/** 999% in basis points. */
const MAX_SHOWN_CHANGE = 99_900;

const CHANGE_STYLES = {
  up: { icon: 'caret-up', color: 'success' },
  down: { icon: 'caret-down', color: 'danger' },
  flat: { icon: null, color: 'muted' },
} as const;

function describeChange(change: number): {
  direction: keyof typeof CHANGE_STYLES;
  percent: string;
} {
  const size = Math.abs(change);
  const percent =
    size > MAX_SHOWN_CHANGE ? `>${formatPercent(MAX_SHOWN_CHANGE)}` : formatPercent(size);
  if (percent === formatPercent(0)) return { direction: 'flat', percent };
  return { direction: change > 0 ? 'up' : 'down', percent };
}

function ChangeLabel({ change, isNeutral }: { change: number; isNeutral?: boolean }): ReactElement {
  const { direction, percent } = describeChange(change);
  const { icon, color } = CHANGE_STYLES[direction];
  const shownColor = isNeutral ? 'muted' : color;
  return (
    <Row gap={0}>
      {icon && <Icon name={icon} size={13} color={shownColor} />}
      <Text variant="caption" weight="medium" color={shownColor}>
        {percent}
      </Text>
    </Row>
  );
}

export function SummaryCard({ figure, isStacked }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, icon, tone, change, valueColor = 'primary', isChangeNeutral } = figure;
  const spokenParts = [`${label} ${value}`];
  if (change !== null) {
    const { direction, percent } = describeChange(change);
    spokenParts.push(t(`statistics.change.${direction}`, { percent }));
  }
  const valueText = (
    <Text variant="amount" color={valueColor}>
      {value}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Column
        accessible
        role="group"
        aria-label={spokenParts.join(t('common.listSeparator'))}
        gap={6}
      >
        <Row gap={SUMMARY_TILE_GAP}>
          <IconTile icon={icon} tone={tone} size={SUMMARY_TILE_SIZE} />
          <Column grow>
            <Row wrap gap={isStacked ? 0 : 3} style={isStacked && styles.stackedHeading}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              {change !== null && <ChangeLabel change={change} isNeutral={isChangeNeutral} />}
            </Row>
            {!isStacked && valueText}
          </Column>
        </Row>
        {isStacked && valueText}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SUMMARY_PADDING, justifyContent: 'center' },
  stackedHeading: { flexDirection: 'column', alignItems: 'flex-start' },
});
