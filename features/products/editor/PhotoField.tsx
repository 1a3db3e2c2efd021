import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../hooks/useTheme';
import { usePhotoPicker } from '../usePhotoPicker';
import type { ProductFormValues } from './productForm';

interface PhotoFieldProps {
  control: Control<ProductFormValues>;
  onPick: (photoKey: string) => void;
}

const PHOTO_SIZE = 88;

export function PhotoField({ control, onPick }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const openPhotoMenu = usePhotoPicker();
  const { value: photoKey, onChange } = useController({ control, name: 'photoKey' }).field;

  function changePhoto(key: string | null): void {
    if (key !== null) onPick(key);
    onChange(key);
  }

  return (
    <Touchable
      aria-label={t(photoKey === null ? 'products.photo.add' : 'products.photo.change')}
      onPress={() =>
        openPhotoMenu({ title: t('products.photo.title'), photoKey, onChange: changePhoto })
      }
    >
      {photoKey === null ? (
        <View style={styles.placeholder}>
          <Icon name="camera-outline" size={26} color="highlight" />
          <Text
            variant="caption"
            weight="medium"
            color="highlight"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('products.photo.add')}
          </Text>
        </View>
      ) : (
        <>
          <ProductPhoto name="" photoKey={photoKey} size={PHOTO_SIZE} />
          <View style={styles.editMark}>
            <Icon name="camera" size={14} color="onAccent" />
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 20,
    backgroundColor: colors.highlightTint,
  },
  editMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 5,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
