import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { FieldPair } from '../../../components/layout/FieldPair';
import { Text } from '../../../components/Text';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { BoxInput } from '../../../lib/boxes/box';
import { convertBoxFee, saveBox } from '../../../lib/boxes/boxWrites';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { MAX_AMOUNT } from '../../../lib/money/amount';
import { formatMoney } from '../../../lib/money/format';
import { buildRateEntry } from '../../../lib/rates/rateEntry';
import { findDefaultRate, type DefaultRate } from '../../../lib/rates/rates';
import { RateEntryField } from '../../rates/RateEntryField';
import { useRateForm } from '../../rates/useRateForm';
import { TrackingNumberField } from '../../scanner/TrackingNumberField';
import {
  applyFormValues,
  buildFormValues,
  readShippingFee,
  type BoxFormValues,
} from './boxFormValues';

export interface BoxFormProps {
  box: BoxInput;
  isNew: boolean;
  rates: DefaultRate[];
}

/** A saved box keeps its own rate; any other currency starts from the default rate. */
function findInitialRate({ box, rates }: BoxFormProps, feeCurrency: string): string | null {
  const ownRate = feeCurrency === box.feeCurrency ? box.feeExchangeRate : null;
  return ownRate ?? findDefaultRate(rates, feeCurrency, box.saleCurrency);
}

export function BoxForm(props: BoxFormProps): ReactElement {
  const { box, isNew } = props;
  const { saleCurrency } = box;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<BoxFormValues>({
    mode: 'onTouched',
    defaultValues: buildFormValues(box),
  });
  const [feeText, feeCurrency] = useWatch({ control, name: ['shippingFee', 'feeCurrency'] });
  const rate = useRateForm(
    { purchaseCurrency: feeCurrency, saleCurrency },
    findInitialRate(props, feeCurrency),
  );
  const { allowLeaving } = useDiscardGuard(formState.isDirty || rate.isDirty);

  const shippingFee = readShippingFee({ shippingFee: feeText, feeCurrency });
  const needsRate = shippingFee > 0 && feeCurrency !== saleCurrency;

  // The same text can be valid in one currency and not in another.
  useEffect(() => {
    void trigger('shippingFee');
  }, [feeCurrency, trigger]);

  function convertFee(amount: number): number | null {
    return convertBoxFee({
      shippingFee: amount,
      feeCurrency,
      saleCurrency,
      feeExchangeRate: rate.exchangeRate,
    });
  }

  function changeCurrency(currency: string): void {
    if (currency === feeCurrency) return;
    setValue('feeCurrency', currency, { shouldDirty: true });
    rate.field.onChange(buildRateEntry(findInitialRate(props, currency)));
  }

  async function submitValues(values: BoxFormValues): Promise<void> {
    const exchangeRate = needsRate ? await rate.submitRate() : null;
    if (needsRate && exchangeRate === null) return;
    const input = applyFormValues(box, values, exchangeRate);
    if (!(await writeLedger((database) => saveBox(database, input))).ok) return;
    allowLeaving();
    if (isNew) navigation.replace('BoxDetail', { boxId: box.id });
    else navigation.goBack();
  }

  const convertedFee = needsRate ? convertFee(shippingFee) : null;

  return (
    <ScrollScreen
      leading="close"
      title={t(isNew ? 'boxes.newBox' : 'boxes.editBox')}
      footer={
        <Button grow label={t('boxes.editor.save')} onPress={() => handleSubmit(submitValues)()} />
      }
    >
      <Card title={t('boxes.editor.box')}>
        <FormTextField
          control={control}
          name="name"
          label={t('boxes.name')}
          selectTextOnFocus={isNew}
          validate={(name) => getTextError(t, name, TEXT_LIMITS.name, true)}
        />
      </Card>
      <Card title={t('boxes.editor.shipping')} trailing={t('common.optional')}>
        <FieldPair>
          <FormAmountField
            control={control}
            name="shippingFee"
            label={t('boxes.editor.fee')}
            currency={feeCurrency}
            validateAmount={(amount) =>
              (convertFee(amount) ?? 0) > MAX_AMOUNT ? t('boxes.editor.feeTooLarge') : undefined
            }
          />
          <CurrencyField
            label={t('boxes.editor.feeCurrency')}
            value={feeCurrency}
            onChange={changeCurrency}
          />
        </FieldPair>
        <Text variant="caption" color="muted">
          {convertedFee === null || convertedFee > MAX_AMOUNT
            ? t('boxes.editor.feeHint')
            : t('boxes.editor.convertedFeeHint', {
                amount: formatMoney(convertedFee, saleCurrency),
              })}
        </Text>
        {needsRate && <RateEntryField {...rate.field} />}
      </Card>
      <Card title={t('boxes.editor.tracking')} trailing={t('common.optional')}>
        <Controller
          control={control}
          name="trackingNumber"
          rules={{ validate: (text) => getTextError(t, text, TEXT_LIMITS.trackingNumber) }}
          render={({ field }) => (
            <TrackingNumberField value={field.value} onChangeText={field.onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="recipientPhone"
          label={t('orders.editor.recipientPhone')}
          hint={t('boxes.editor.phoneHint')}
          inputMode="tel"
          validate={(text) => getTextError(t, text, TEXT_LIMITS.phone)}
        />
      </Card>
    </ScrollScreen>
  );
}
