import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../../components/Chip';
import { Row } from '../../../components/layout/Stack';
import { showMenu } from '../../../components/overlays/menuStore';
import { PRICE_LEVELS, RETAIL_LEVEL, type PriceLevel } from '../../../lib/products/product';
import { describePriceLevel } from '../productText';

interface ProductFilterBarProps {
  archived: boolean;
  onChangeArchived: (archived: boolean) => void;
  level: PriceLevel;
  onChangeLevel: (level: PriceLevel) => void;
}

export function ProductFilterBar({
  archived,
  onChangeArchived,
  level,
  onChangeLevel,
}: ProductFilterBarProps): ReactElement {
  const { t } = useTranslation();

  function openLevelMenu(): void {
    showMenu({
      title: t('products.priceLevelTitle'),
      subtitle: t('products.priceLevelSubtitle'),
      items: PRICE_LEVELS.map((option) => ({
        label: describePriceLevel(option, t),
        isChecked: option === level,
        onPress: () => onChangeLevel(option),
      })),
    });
  }

  return (
    <ChipBar>
      <Row gap={8} style={{ marginRight: 'auto' }}>
        <Chip
          label={t('products.active')}
          isSelected={!archived}
          onPress={() => onChangeArchived(false)}
        />
        <Chip
          label={t('products.archived')}
          isSelected={archived}
          onPress={() => onChangeArchived(true)}
        />
      </Row>
      <Chip
        opensPicker
        label={t('products.priceLevel', { level: describePriceLevel(level, t) })}
        isSelected={level !== RETAIL_LEVEL}
        onPress={openLevelMenu}
      />
    </ChipBar>
  );
}
