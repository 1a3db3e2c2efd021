import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../hooks/useTheme';

const tabIcons = {
  Orders: 'receipt',
  Boxes: 'cube',
  Products: 'pricetags',
  Contacts: 'people',
  Statistics: 'stats-chart',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof tabIcons;
        const isSelected = index === state.index;
        const color = isSelected ? 'warning' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon
              name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
              size={23}
              color={color}
            />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
