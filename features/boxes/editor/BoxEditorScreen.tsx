import type { StaticScreenProps } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInitialLedgerQuery } from '../../../hooks/useLedgerQuery';
import { buildBoxInput, type BoxInput } from '../../../lib/boxes/box';
import { suggestBoxName } from '../../../lib/boxes/boxName';
import { getBoxSummary } from '../../../lib/boxes/boxQueries';
import type { Database } from '../../../lib/database/database';
import { createId } from '../../../lib/database/id';
import { listDefaultRates } from '../../../lib/rates/rates';
import { getSettings } from '../../../lib/settings/settings';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { BoxForm } from './BoxForm';

type BoxEditorScreenProps = StaticScreenProps<{ boxId?: string } | undefined>;

async function buildNewBox(database: Database, t: TFunction): Promise<BoxInput> {
  const name = await suggestBoxName(database, (number) => t('boxes.defaultName', { number }));
  const { saleCurrency, purchaseCurrency } = await getSettings(database);
  return buildBoxInput(createId(), name, saleCurrency, purchaseCurrency);
}

export function BoxEditorScreen({ route }: BoxEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const boxId = route.params?.boxId;
  const isNew = boxId === undefined;
  const query = useInitialLedgerQuery(async (database) => {
    const box = await (isNew ? buildNewBox(database, t) : getBoxSummary(database, boxId));
    return box && { box, rates: await listDefaultRates(database) };
  });
  if (!query.data)
    return <MissingBoxScreen title={t(isNew ? 'boxes.newBox' : 'boxes.editBox')} query={query} />;
  return <BoxForm {...query.data} isNew={isNew} />;
}
