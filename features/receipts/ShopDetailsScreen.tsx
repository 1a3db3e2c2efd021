import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { getTextError } from '../../components/form/fieldErrors';
import { FormTextField } from '../../components/form/FormTextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles } from '../../hooks/useTheme';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { updateSettings } from '../../lib/settings/settings';
import { usePhotoPicker } from '../products/usePhotoPicker';
import { PaymentQrCode } from './PaymentQrCode';

const QR_CODE_WIDTH = 140;

interface ShopValues {
  shopName: string;
  paymentInstructions: string;
  paymentQrPhotoKey: string | null;
}

export function ShopDetailsScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const openPhotoMenu = usePhotoPicker();
  const { shopName, paymentInstructions, paymentQrPhotoKey } = useSettings();
  const { control, handleSubmit, formState } = useForm<ShopValues>({
    mode: 'onTouched',
    defaultValues: {
      shopName: shopName ?? '',
      paymentInstructions: paymentInstructions ?? '',
      paymentQrPhotoKey,
    },
  });
  const { value: photoKey, onChange: setPhotoKey } = useController({
    control,
    name: 'paymentQrPhotoKey',
  }).field;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const photoAction = t(
    photoKey === null ? 'receipts.shop.addQrCode' : 'receipts.shop.changeQrCode',
  );

  async function saveDetails(values: ShopValues): Promise<void> {
    const result = await writeLedger((database) => updateSettings(database, values), {
      message: t('receipts.shop.saved'),
    });
    if (!result.ok) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('receipts.shop.title')}
      subtitle={t('receipts.shop.subtitle')}
      footer={<Button grow label={t('common.save')} onPress={() => handleSubmit(saveDetails)()} />}
    >
      <Card title={t('receipts.shop.heading')}>
        <FormTextField
          control={control}
          name="shopName"
          label={t('receipts.shop.name')}
          placeholder={t('receipts.shop.namePlaceholder')}
          autoCapitalize="words"
          validate={(text) => getTextError(t, text, TEXT_LIMITS.name)}
        />
      </Card>
      <Card title={t('receipts.shop.paymentHeading')}>
        <FormTextField
          control={control}
          name="paymentInstructions"
          multiline
          label={t('receipts.shop.instructions')}
          placeholder={t('receipts.shop.instructionsPlaceholder')}
          hint={t('receipts.shop.instructionsHint')}
          validate={(text) => getTextError(t, text, TEXT_LIMITS.note)}
        />
        <Field label={t('receipts.shop.qrCode')} hint={t('receipts.shop.qrCodeHint')}>
          <Touchable
            aria-label={photoAction}
            onPress={() =>
              openPhotoMenu({ title: t('receipts.shop.qrCode'), photoKey, onChange: setPhotoKey })
            }
            style={styles.photoButton}
          >
            {photoKey === null ? (
              <IconTile icon="qr-code-outline" size={52} />
            ) : (
              <PaymentQrCode photoKey={photoKey} width={QR_CODE_WIDTH} />
            )}
            <Text variant="detail" weight="semibold" color="primary" align="center">
              {photoAction}
            </Text>
          </Touchable>
        </Field>
      </Card>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photoButton: {
    alignItems: 'center',
    gap: 10,
    padding: 16,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
    backgroundColor: colors.input,
  },
}));
