import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { radii } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useTimestampFormat } from '../../hooks/useTimestampFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatListCode } from '../../lib/priceLists/listCode';
import type { PublishedList } from '../../lib/priceLists/publishedLists';
import { StatusBadge } from './StatusBadge';

export function CodeCard({ list }: { list: PublishedList }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatShortTimestamp } = useTimestampFormat();
  const copyText = useCopyText();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <StatusBadge list={list} />
        <Text variant="caption" color="muted">
          {t('priceLists.updated', { time: formatShortTimestamp(list.publishedAt) })}
        </Text>
      </Row>
      <View style={styles.codeBox}>
        <Text variant="caption" color="muted" align="center">
          {t('priceLists.detail.codeLabel')}
        </Text>
        <Text
          variant="display"
          color={list.revoked ? 'muted' : 'primary'}
          align="center"
          selectable
          style={[styles.code, list.revoked && styles.revokedCode]}
        >
          {formatListCode(list.code)}
        </Text>
        {!list.revoked && (
          <Text variant="caption" color="muted" align="center" selectable>
            {list.url}
          </Text>
        )}
      </View>
      {!list.revoked && (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            icon="copy-outline"
            label={t('priceLists.detail.copyCode')}
            onPress={() => copyText(list.code)}
          />
          <Button
            grow
            variant="secondary"
            icon="link-outline"
            label={t('priceLists.detail.copyLink')}
            onPress={() => copyText(list.url)}
          />
        </Row>
      )}
      <Text variant="caption" color="muted" align="center">
        {t(list.revoked ? 'priceLists.detail.revokedHint' : 'priceLists.detail.codeHint')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codeBox: {
    gap: 4,
    padding: 16,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.input,
  },
  code: { letterSpacing: 4 },
  revokedCode: { textDecorationLine: 'line-through' },
}));
