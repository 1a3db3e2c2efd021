import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getTextError } from '../../components/form/fieldErrors';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column, Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { showMenu } from '../../components/overlays/menuStore';
import { TextPromptSheet } from '../../components/overlays/TextPromptSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { foldSearchText } from '../../lib/search/searchText';
import {
  addStatus,
  deleteStatus,
  listStatuses,
  renameStatus,
  reorderStatuses,
  revertStatusDeletion,
  type CustomStatus,
} from '../../lib/statuses/statuses';

export function StatusesScreen(): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const query = useLedgerQuery(['statuses'], listStatuses);
  const statuses = query.data ?? [];
  const [prompt, setPrompt] = useState<{ renamedStatus?: CustomStatus } | null>(null);
  const renamedStatus = prompt?.renamedStatus;

  function validateLabel(label: string): string | undefined {
    const isTaken = statuses.some(
      (other) =>
        other.id !== renamedStatus?.id && foldSearchText(other.label) === foldSearchText(label),
    );
    return isTaken
      ? t('errors.ledger.duplicateStatus')
      : getTextError(t, label, TEXT_LIMITS.statusLabel, true);
  }

  async function saveLabel(label: string): Promise<void> {
    const result = await writeLedger<unknown>((database) =>
      renamedStatus ? renameStatus(database, renamedStatus.id, label) : addStatus(database, label),
    );
    if (result.ok) setPrompt(null);
  }

  function moveStatus({ id }: CustomStatus, targetIndex: number): Promise<unknown> {
    const orderedIds = statuses.map((status) => status.id).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    return writeLedger((database) => reorderStatuses(database, orderedIds));
  }

  function showStatusMenu(status: CustomStatus): void {
    showMenu({
      title: status.label,
      items: [
        {
          icon: 'create-outline',
          tone: 'info',
          label: t('common.rename'),
          onPress: () => setPrompt({ renamedStatus: status }),
        },
        {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('common.delete'),
          description:
            status.orderCount > 0
              ? t('settings.statuses.clearsOrders', { count: status.orderCount })
              : undefined,
          onPress: () =>
            writeLedger((database) => deleteStatus(database, status.id), {
              message: t('settings.statuses.deleted'),
              undo: revertStatusDeletion,
            }),
        },
      ],
    });
  }

  return (
    <ScrollScreen
      title={t('settings.statuses.title')}
      subtitle={t('settings.statuses.subtitle')}
      footer={
        <Button grow icon="add" label={t('settings.statuses.add')} onPress={() => setPrompt({})} />
      }
    >
      {!query.data && <QueryFallback query={query} rowCount={3} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="flag-outline"
          tone="warning"
          title={t('settings.statuses.emptyTitle')}
          message={t('settings.statuses.emptyMessage')}
        />
      )}
      {statuses.map((status, index) => (
        <Card key={status.id} style={{ paddingVertical: 10, paddingRight: 6 }}>
          <Row gap={0}>
            <Column grow>
              <ListRow
                icon="flag-outline"
                tone="warning"
                title={status.label}
                subtitle={t('common.orderCount', { count: status.orderCount })}
                trailing={null}
                onPress={() => showStatusMenu(status)}
              />
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('settings.statuses.moveUp', { label: status.label })}
              disabled={index === 0}
              onPress={() => moveStatus(status, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('settings.statuses.moveDown', { label: status.label })}
              disabled={index === statuses.length - 1}
              onPress={() => moveStatus(status, index + 1)}
            />
          </Row>
        </Card>
      ))}
      {prompt && (
        <TextPromptSheet
          title={t(renamedStatus ? 'common.rename' : 'settings.statuses.add')}
          label={t('settings.statuses.label')}
          placeholder={t('settings.statuses.placeholder')}
          initialText={renamedStatus?.label}
          validate={validateLabel}
          onSubmit={saveLabel}
          onClose={() => setPrompt(null)}
        />
      )}
    </ScrollScreen>
  );
}
