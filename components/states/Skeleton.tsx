import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Column, Row } from '../layout/Stack';

/** Placeholder cards shown while content loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={spacing.cardGap}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <View style={styles.tile} />
            <Column grow gap={10}>
              <View style={[styles.line, { width: '55%' }]} />
              <View style={[styles.line, { width: '85%' }]} />
            </Column>
            <View style={[styles.line, { width: 56 }]} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: 52, height: 52, borderRadius: 14, backgroundColor: colors.neutralTint },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.neutralTint },
}));
