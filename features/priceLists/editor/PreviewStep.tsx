import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { getTextError } from '../../../components/form/fieldErrors';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { PagedList } from '../../../components/PagedList';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { EmptyState } from '../../../components/states/EmptyState';
import { spacing } from '../../../constants/theme';
import { useInitialLedgerQuery } from '../../../hooks/useLedgerQuery';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { buildDraft } from '../../../lib/priceLists/draft';
import type { PublishedList } from '../../../lib/priceLists/publishedLists';
import type { AgentLevel } from '../../../lib/products/product';
import { ITEM_PHOTO_SIZE, PriceItemRow } from '../../viewer/PriceItemRow';
import { describeListContents } from '../listText';
import { PreviewNotices } from './PreviewNotices';
import { PublishFooter } from './PublishFooter';
import { usePublishList } from './usePublishList';

interface PreviewStepProps {
  level: AgentLevel;
  selectedIds: ReadonlySet<string>;
  title: string;
  onChangeTitle: (title: string) => void;
  /** The live list to replace, or null to publish under a new code. */
  replacedList: PublishedList | null;
  onBack: () => void;
  onChooseProducts: () => void;
  onPublished: (code: string) => void;
}

/** Publishes exactly the items that it shows. */
export function PreviewStep({
  level,
  selectedIds,
  title,
  onChangeTitle,
  replacedList,
  onBack,
  onChooseProducts,
  onPublished,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const {
    data: draft,
    isError,
    refetch,
  } = useInitialLedgerQuery((database) => buildDraft(database, level, selectedIds));
  const { state, publishList, cancelUpload } = usePublishList();
  const titleError = getTextError(t, title, TEXT_LIMITS.name);
  const isBusy = state.phase === 'uploading' || state.phase === 'sending';

  async function publishDraft(): Promise<void> {
    const code = draft && (await publishList({ draft, title, code: replacedList?.code ?? null }));
    if (code) onPublished(code);
  }

  const header = draft?.items.length ? (
    <Column gap={spacing.cardGap} style={styles.header}>
      <Card>
        <TextField
          label={t('priceLists.preview.titleLabel')}
          placeholder={t('priceLists.untitled')}
          value={title}
          onChangeText={onChangeTitle}
          error={titleError}
          editable={!isBusy}
          returnKeyType="done"
        />
      </Card>
      <PreviewNotices draft={draft} previousLevel={replacedList?.level} />
    </Column>
  ) : null;

  return (
    <Screen
      title={t('priceLists.preview.title')}
      subtitle={draft && describeListContents({ level, itemCount: draft.items.length }, t)}
      onLeadingPress={onBack}
      footer={
        <PublishFooter
          state={state}
          isRepublish={replacedList !== null}
          disabled={!draft?.items.length || titleError !== undefined}
          onPublish={publishDraft}
          onCancel={cancelUpload}
        />
      }
    >
      <PagedList
        query={{ rows: draft?.items, isError, refetch }}
        header={header}
        keyExtractor={(item) => item.productId}
        renderItem={({ item }) => (
          <Card>
            <PriceItemRow
              item={item}
              currency={draft?.currency ?? null}
              photo={
                <ProductPhoto name={item.name} photoKey={item.photoKey} size={ITEM_PHOTO_SIZE} />
              }
              mark={
                item.retailFallback && (
                  <Badge tone="warning" label={t('priceLists.preview.retailMark')} />
                )
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="pricetags-outline"
            tone="warning"
            title={t('priceLists.preview.emptyTitle')}
            message={t('priceLists.preview.emptyMessage')}
            action={{ label: t('priceLists.preview.chooseProducts'), onPress: onChooseProducts }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 6, paddingBottom: spacing.cardGap } });
