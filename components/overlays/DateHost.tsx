import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { useDateStore, type DateRequest } from './dateStore';
import { Sheet } from './Sheet';

function DatePrompt({ initialDate, title, settleRequest }: DateRequest): ReactElement {
  const { datePicker } = useServices();
  const { scheme } = useTheme();
  const language = useLanguage();
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  const picker = (
    <datePicker.Component
      value={date}
      language={language}
      colorScheme={scheme}
      onChange={datePicker.isInline ? setDate : settleRequest}
      onCancel={() => settleRequest(null)}
    />
  );
  if (!datePicker.isInline) return picker;
  return (
    <Sheet
      title={title ?? t('common.chooseDate')}
      onClose={() => settleRequest(null)}
      footer={<Button grow label={t('common.done')} onPress={() => settleRequest(date)} />}
    >
      {picker}
    </Sheet>
  );
}

export function DateHost(): ReactElement | null {
  const request = useDateStore((state) => state.request);
  return request && <DatePrompt key={`${request.title}:${request.initialDate}`} {...request} />;
}
