import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton, type IconButtonProps } from '../IconButton';
import { Text } from '../Text';
import { Column, Row } from './Stack';

export type HeaderAction = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `none` on tabs, `close` on editors. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default of going back. */
  onLeadingPress?: () => void;
  actions?: HeaderAction[];
  /** A search field or segmented control under the title. */
  accessory?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions = [],
  accessory,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <Row style={styles.bar}>
        {leading !== 'none' && (
          <IconButton
            variant="header"
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
        <Column grow>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions.map((action) => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </Row>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  header: {
    backgroundColor: colors.header,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 12,
    gap: 12,
    // In dark mode, a card that scrolls under the header has nearly the header's colour.
    borderBottomWidth: scheme === 'dark' ? 1 : 0,
    borderBottomColor: colors.track,
  },
  bar: { minHeight: TOUCH_TARGET },
}));
