import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';

const ROWS_PER_STEP = 40;
/** Enough to fill the screen. The other rows of the first step mount after the first paint. */
const FIRST_PAINT_ROW_COUNT = 10;

interface IncrementalRowsProps<Row> {
  rows: readonly Row[];
  /** The returned element needs a key. */
  renderRow: (row: Row) => ReactElement;
}

/** Rows inside a card are not virtualised, so a large box mounts them in steps. */
export function IncrementalRows<Row>({ rows, renderRow }: IncrementalRowsProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_STEP);
  const mountedCount = useDeferredValue(visibleCount, FIRST_PAINT_ROW_COUNT);
  const hiddenCount = rows.length - visibleCount;
  return (
    <>
      {rows.slice(0, mountedCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('boxes.detail.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_STEP)}
        />
      )}
    </>
  );
}
