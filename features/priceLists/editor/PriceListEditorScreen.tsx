import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useInitialLedgerQuery, useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { Database } from '../../../lib/database/database';
import { filterSelectableProductIds } from '../../../lib/priceLists/draft';
import { getPublishedList, type PublishedList } from '../../../lib/priceLists/publishedLists';
import type { AgentLevel } from '../../../lib/products/product';
import { getSettings } from '../../../lib/settings/settings';
import { useSession } from '../../account/useSession';
import { PreviewStep } from './PreviewStep';
import { SelectionStep } from './SelectionStep';

type EditorParameters = {
  /** The list to start from. A live one is replaced; a revoked one gets a new code. */
  code?: string;
  startsAtPreview?: boolean;
};

interface InitialValues {
  list: PublishedList | null;
  title: string;
  level: AgentLevel;
  selectedIds: ReadonlySet<string>;
  currency: string;
}

async function readInitialValues(
  database: Database,
  code: string | undefined,
): Promise<InitialValues> {
  const { shopName, saleCurrency } = await getSettings(database);
  const list = code ? await getPublishedList(database, code) : null;
  return {
    list,
    title: (list ? list.title : shopName) ?? '',
    level: list?.level ?? 1,
    selectedIds: new Set(list ? await filterSelectableProductIds(database, list.productIds) : []),
    currency: saleCurrency,
  };
}

function Editor({
  code,
  startsAtPreview = false,
  initialValues,
}: EditorParameters & { initialValues: InitialValues }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const email = useSession((session) => session.email);
  const [isPreviewing, setIsPreviewing] = useState(startsAtPreview);
  const [title, setTitle] = useState(initialValues.title);
  const [level, setLevel] = useState(initialValues.level);
  const [selectedIds, setSelectedIds] = useState(initialValues.selectedIds);
  const { allowLeaving } = useDiscardGuard(
    title !== initialValues.title || selectedIds !== initialValues.selectedIds,
  );
  // A refused republish marks the list revoked while the editor is open.
  const { data: list = initialValues.list } = useLedgerQuery(
    ['editedPriceList', code],
    async (database) => (code ? getPublishedList(database, code) : null),
  );
  const replacedList = list && !list.revoked && list.accountEmail === email ? list : null;

  const showSelection = (): void => setIsPreviewing(false);
  useAndroidBack(showSelection, useIsScreenActive() && isPreviewing && !startsAtPreview);

  function showResult(publishedCode: string): void {
    // The seller may have left while the request ran.
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.popTo('PriceListDetail', { code: publishedCode });
  }

  return isPreviewing ? (
    <PreviewStep
      level={level}
      selectedIds={selectedIds}
      title={title}
      onChangeTitle={setTitle}
      replacedList={replacedList}
      onBack={startsAtPreview ? () => navigation.goBack() : showSelection}
      onChooseProducts={showSelection}
      onPublished={showResult}
    />
  ) : (
    <SelectionStep
      title={t(replacedList ? 'priceLists.editor.editTitle' : 'priceLists.newList')}
      currency={initialValues.currency}
      level={level}
      onChangeLevel={setLevel}
      selectedIds={selectedIds}
      onChangeSelectedIds={setSelectedIds}
      onPreview={() => setIsPreviewing(true)}
    />
  );
}

export function PriceListEditorScreen({
  route,
}: StaticScreenProps<EditorParameters | undefined>): ReactElement {
  const { t } = useTranslation();
  const query = useInitialLedgerQuery((database) =>
    readInitialValues(database, route.params?.code),
  );
  if (query.data) return <Editor {...route.params} initialValues={query.data} />;
  return (
    <ScrollScreen title={t('priceLists.untitled')} leading="close">
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
