import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { Encoding, EncodingSample } from '../../lib/spreadsheet/encoding';
import { useStepBack } from './useStepBack';

interface EncodingStepProps {
  fileName: string;
  invalidEncoding: Encoding;
  samples: EncodingSample[];
  onSelect: (encoding: Encoding) => void;
  onBack: () => void;
}

export function EncodingStep({
  fileName,
  invalidEncoding,
  samples,
  onSelect,
  onBack,
}: EncodingStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  return (
    <ScrollScreen title={t('import.encoding.label')} subtitle={fileName}>
      <Notice
        tone="warning"
        message={t('import.encoding.cause', {
          encoding: t(`import.encoding.names.${invalidEncoding}`),
        })}
      />
      <Card title={t('import.encoding.title')}>
        {samples.map(({ encoding, text }) => (
          <ListRow
            key={encoding}
            icon="language-outline"
            tone="info"
            title={text}
            subtitle={t(`import.encoding.names.${encoding}`)}
            onPress={() => onSelect(encoding)}
          />
        ))}
      </Card>
      <Notice tone="neutral" message={t('import.encoding.noneReadable')} />
    </ScrollScreen>
  );
}
