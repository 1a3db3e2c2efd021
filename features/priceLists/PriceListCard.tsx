import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatListCode } from '../../lib/priceLists/listCode';
import type { PublishedList } from '../../lib/priceLists/publishedLists';
import { describeListContents } from './listText';
import { StatusBadge } from './StatusBadge';

export function PriceListCard({
  list,
  onPress,
}: {
  list: PublishedList;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  return (
    <PressableCard onPress={onPress}>
      <Column gap={10}>
        <Row gap={12}>
          <IconTile icon="pricetags-outline" tone={list.revoked ? 'neutral' : 'highlight'} />
          <Column grow>
            <Text variant="label" color={list.revoked ? 'muted' : 'text'} numberOfLines={1}>
              {list.title ?? t('priceLists.untitled')}
            </Text>
            <Text variant="caption" color="muted">
              {describeListContents(list, t)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <Row gap={8} justify="space-between" wrap>
          <Row gap={8} wrap>
            <StatusBadge list={list} />
            <Text variant="caption" color="muted">
              {formatDay(list.publishedAt)}
            </Text>
          </Row>
          <Text variant="amount" color={list.revoked ? 'muted' : 'primary'}>
            {formatListCode(list.code)}
          </Text>
        </Row>
      </Column>
    </PressableCard>
  );
}
