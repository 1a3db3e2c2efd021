import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { showMenu } from '../../../components/overlays/menuStore';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, shadows, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import { flagAppearance, ORDER_FLAGS } from '../flagAppearance';
import { useOrderActions } from '../useOrderActions';
import { useStatusMenu } from '../useStatusMenu';

interface SelectionBarProps {
  orderIds: string[];
  onAddToBox: () => void;
  /** Called after an action has been carried out. */
  onDone: () => void;
}

/** The actions of a multi-selection. */
export function SelectionBar({ orderIds, onAddToBox, onDone }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { changeFlag, changeStatus, removeOrders } = useOrderActions();
  const { showStatusMenu } = useStatusMenu();

  async function finishAfter(action: Promise<boolean>): Promise<void> {
    if (await action) onDone();
  }

  function showFlagMenu(): void {
    showMenu({
      title: t('orders.selection.markAs'),
      subtitle: t('common.orderCount', { count: orderIds.length }),
      items: [true, false].flatMap((value) =>
        ORDER_FLAGS.map((flag) => ({
          label: t(`orders.flags.${flag}.${value ? 'on' : 'off'}`),
          icon: flagAppearance[flag].icon,
          tone: value ? flagAppearance[flag].tone : 'neutral',
          onPress: () => finishAfter(changeFlag(orderIds, flag, value)),
        })),
      ),
    });
  }

  const actions: { icon: IconName; label: string; onPress: () => unknown }[] = [
    { icon: 'checkmark-done-outline', label: t('orders.selection.markAs'), onPress: showFlagMenu },
    {
      icon: 'flag-outline',
      label: t('orders.setStatus'),
      onPress: () =>
        showStatusMenu({ onSelect: (statusId) => finishAfter(changeStatus(orderIds, statusId)) }),
    },
    { icon: 'cube-outline', label: t('orders.addToBox'), onPress: onAddToBox },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      onPress: () => finishAfter(removeOrders(orderIds)),
    },
  ];

  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={orderIds.length === 0}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={21} color="onHeader" />
          <Text
            variant="caption"
            weight="medium"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 12,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  action: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
