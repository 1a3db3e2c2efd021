import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  buildRateKey,
  type FlagAnswers,
  type ImportOptions,
  type ImportQuestions,
} from '../../../lib/import/types';
import { ChoiceQuestion } from './ChoiceQuestion';
import { RateQuestion } from './RateQuestion';

export interface AnswerProps {
  options: ImportOptions;
  flagAnswers: FlagAnswers;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onChangeFlags: (changes: FlagAnswers) => void;
}

export function QuestionsCard({
  questions,
  options,
  flagAnswers,
  onChangeOptions,
  onChangeFlags,
}: AnswerProps & { questions: ImportQuestions }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const {
    dateAmbiguity,
    repeatedCharge,
    missingRates,
    missingFlags,
    usesSaleCurrency,
    usesPurchaseCurrency,
  } = questions;
  const hasQuestions = Object.values(questions).flat().some(Boolean);
  if (!hasQuestions) return null;
  return (
    <Card title={t('import.questions.title')} gap={10}>
      {usesSaleCurrency && (
        <CurrencyField
          layout="inline"
          label={t('import.questions.saleCurrency')}
          value={options.saleCurrency}
          onChange={(saleCurrency) => onChangeOptions({ saleCurrency })}
        />
      )}
      {usesPurchaseCurrency && (
        <CurrencyField
          layout="inline"
          label={t('import.questions.purchaseCurrency')}
          value={options.purchaseCurrency}
          onChange={(purchaseCurrency) => onChangeOptions({ purchaseCurrency })}
        />
      )}
      {missingRates.map((pair) => {
        const rateKey = buildRateKey(pair);
        return (
          <RateQuestion
            key={rateKey}
            pair={pair}
            rate={options.rates[rateKey]}
            onChange={(rate) => onChangeOptions({ rates: { ...options.rates, [rateKey]: rate } })}
          />
        );
      })}
      {dateAmbiguity && (
        <ChoiceQuestion
          question={t('import.questions.dateOrder', { text: dateAmbiguity.text })}
          choices={dateAmbiguity.readings.map(({ order, date }) => ({
            value: order,
            label: [t(`import.questions.dateOrders.${order}`), date && formatDate(date)]
              .filter(Boolean)
              .join(' · '),
          }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChangeOptions({ dateOrder })}
        />
      )}
      {repeatedCharge && (
        <ChoiceQuestion
          question={t('import.questions.repeatedCharge', {
            field: t(`import.fields.${repeatedCharge.field}`),
            rowNumber: repeatedCharge.rowNumber,
          })}
          choices={(['once', 'sum'] as const).map((value) => ({
            value,
            label: t(`import.questions.${value}`),
          }))}
          value={options.repeatedCharges}
          onChange={(repeatedCharges) => onChangeOptions({ repeatedCharges })}
        />
      )}
      {missingFlags.map((flag) => (
        <ChoiceQuestion
          key={flag}
          question={t(`import.questions.${flag}`)}
          choices={[
            { value: true, label: t('import.questions.all') },
            { value: false, label: t('import.questions.none') },
          ]}
          value={flagAnswers[flag]}
          onChange={(answer) => onChangeFlags({ [flag]: answer })}
        />
      ))}
    </Card>
  );
}
