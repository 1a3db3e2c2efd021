import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { IconTile } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../constants/theme';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { createThemedStyles } from '../../../hooks/useTheme';
import { MAX_FILE_MEGABYTES } from '../../../lib/spreadsheet/limits';

export function FilePickerCard({ onPick }: { onPick: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handlePress } = useAsyncPress(onPick);
  return (
    <Card>
      <Touchable
        aria-label={t('import.start.chooseFile')}
        onPress={handlePress}
        style={styles.zone}
      >
        <IconTile icon="folder-open-outline" tone="warning" size={56} />
        <Text variant="heading" color="primary" align="center" style={styles.title}>
          {t('import.start.chooseFile')}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('import.start.fileTypes', { limit: MAX_FILE_MEGABYTES })}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  zone: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 22,
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.input,
  },
  title: { marginTop: 8 },
}));
