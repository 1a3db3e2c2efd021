import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { IconTile } from '../Tile';
import { useDialogStore } from './dialogStore';
import { Overlay } from './Overlay';

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const {
    title,
    message,
    icon = 'help-circle-outline',
    tone = 'info',
    choices,
    cancelLabel = t('common.cancel'),
    settle,
  } = dialog;
  return (
    <Overlay onClose={() => settle(null)}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Column align="center" gap={8}>
            <IconTile icon={icon} tone={tone} size={60} />
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text color="muted" align="center">
                {message}
              </Text>
            ) : null}
          </Column>
          <Column gap={8}>
            {choices.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => settle(index)} />
            ))}
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="plain" onPress={() => settle(null)} />
            )}
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: 20, padding: 20, paddingTop: 26, paddingBottom: 14 },
  title: { marginTop: 6 },
}));
