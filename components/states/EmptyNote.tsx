import type { ReactElement } from 'react';

import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';
import { IconTile } from '../Tile';

/** The empty state of a list that is only one section of its screen. */
export function EmptyNote({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card style={{ marginTop: 6 }}>
      <Row gap={12}>
        <IconTile icon={icon} tone="neutral" size={38} />
        <Column grow>
          <Text variant="detail" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
