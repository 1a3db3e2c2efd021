import type { ReactElement } from 'react';

import { Column, Row } from '../../../components/layout/Stack';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { AGENT_LEVELS, type AgentLevel } from '../../../lib/products/product';

const PAIRED_LEVELS = [0, 2, 4].map((start) => AGENT_LEVELS.slice(start, start + 2));
const SINGLE_LEVELS = AGENT_LEVELS.map((level) => [level]);

/** The six agent levels, two to a row, or one at large text sizes. */
export function LevelGrid({
  renderLevel,
}: {
  renderLevel: (level: AgentLevel) => ReactElement;
}): ReactElement {
  const levelRows = useIsTextLarge() ? SINGLE_LEVELS : PAIRED_LEVELS;
  return (
    <Column gap={14}>
      {levelRows.map((levels) => (
        <Row key={levels.join()} align="flex-start">
          {levels.map((level) => (
            <Column key={level} grow>
              {renderLevel(level)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
