import type { ReactElement } from 'react';

import { Column, Row } from '../../../components/layout/Stack';
import { AGENT_LEVELS, type AgentLevel } from '../../../lib/products/product';

const LEVEL_ROWS = [0, 2, 4].map((start) => AGENT_LEVELS.slice(start, start + 2));

/** The six agent levels, two to a row. */
export function LevelGrid({
  renderLevel,
}: {
  renderLevel: (level: AgentLevel) => ReactElement;
}): ReactElement {
  return (
    <Column gap={10}>
      {LEVEL_ROWS.map((levels) => (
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
