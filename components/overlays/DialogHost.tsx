import { useRef, type ReactElement } from 'react';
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

/** A long message scrolls, so that the choices stay visible at large text sizes. */
export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  const scrollRef = useRef<ScrollView>(null);
  if (!dialog) return null;
  const {
    title,
    message,
    icon = 'help-circle-outline',
    tone = 'info',
    choices,
    cancelLabel = t('common.cancel'),
    settleRequest,
  } = dialog;
  return (
    <Overlay onClose={() => settleRequest(null)}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView
            ref={scrollRef}
            persistentScrollbar
            onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
            contentContainerStyle={styles.content}
          >
            <IconTile icon={icon} tone={tone} size={60} />
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text color="muted" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <Column gap={8} style={styles.choices}>
            {choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => settleRequest(index)}
              />
            ))}
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="plain" onPress={() => settleRequest(null)} />
            )}
          </Column>
        </View>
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
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 26,
    paddingBottom: 8,
  },
  choices: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 14 },
  title: { marginTop: 6 },
}));
