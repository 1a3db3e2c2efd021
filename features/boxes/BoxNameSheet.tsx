import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTextError } from '../../components/form/fieldErrors';
import { TextPromptSheet } from '../../components/overlays/TextPromptSheet';
import { TEXT_LIMITS } from '../../lib/database/validation';

interface BoxNameSheetProps {
  title: string;
  initialText: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function BoxNameSheet(props: BoxNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...props}
      label={t('boxes.name')}
      validate={(name) => getTextError(t, name, TEXT_LIMITS.name, true)}
    />
  );
}
