import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormTextField } from '../../../components/form/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { TrackingNumberField } from '../../scanner/TrackingNumberField';
import { USER_CHANGE, type OrderForm } from './orderForm';

export function DeliveryCard({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const hasOwnRecipient = useWatch({ control, name: 'hasOwnRecipient' });

  function limitLength(limit: number): (text: string) => string | undefined {
    return (text) => getTextError(t, text, limit);
  }

  const { field: trackingNumber } = useController({
    control,
    name: 'trackingNumber',
    rules: { validate: limitLength(TEXT_LIMITS.trackingNumber) },
  });

  return (
    <Card title={t('orders.editor.deliveryTitle')}>
      <TrackingNumberField
        value={trackingNumber.value}
        onChangeText={(text) => {
          form.setValue('carrierCode', null);
          trackingNumber.onChange(text);
        }}
      />
      <SwitchRow
        title={t('orders.editor.otherRecipient')}
        subtitle={t('orders.editor.otherRecipientHint')}
        value={hasOwnRecipient}
        onChange={(value) => form.setValue('hasOwnRecipient', value, USER_CHANGE)}
      />
      {hasOwnRecipient && (
        <>
          <FormTextField
            control={control}
            name="recipientName"
            label={t('orders.editor.recipientName')}
            autoCapitalize="words"
            validate={limitLength(TEXT_LIMITS.name)}
          />
          <FormTextField
            control={control}
            name="recipientPhone"
            label={t('orders.editor.recipientPhone')}
            inputMode="tel"
            validate={limitLength(TEXT_LIMITS.phone)}
          />
          <FormTextField
            control={control}
            name="recipientAddress"
            label={t('orders.editor.recipientAddress')}
            multiline
            validate={limitLength(TEXT_LIMITS.address)}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('orders.note')}
        placeholder={t('orders.editor.notePlaceholder')}
        multiline
        validate={limitLength(TEXT_LIMITS.note)}
      />
    </Card>
  );
}
