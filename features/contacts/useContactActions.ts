import { useTranslation } from 'react-i18next';

import { showMenu, type MenuItem } from '../../components/overlays/menuStore';
import { showToast } from '../../components/overlays/toastStore';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import type { Contact } from '../../lib/contacts/contact';
import { LedgerError } from '../../lib/database/ledgerError';
import {
  deleteContact,
  revertContactDeletion,
  setContactArchived,
} from '../../lib/contacts/contactWrites';
import { setContactLevel } from '../../lib/contacts/contactLevel';
import { AGENT_LEVELS, type AgentLevel } from '../../lib/products/product';

interface ContactActions {
  setArchived: (contact: Contact, archived: boolean) => Promise<unknown>;
  /** Change of kind or level, archive or restore, and delete. */
  buildMenuItems: (contact: Contact, onDeleted?: () => void) => MenuItem[];
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();

  function setArchived({ id, name }: Contact, archived: boolean): Promise<unknown> {
    return writeLedger((database) => setContactArchived(database, id, archived), {
      message: t(archived ? 'contacts.actions.archived' : 'contacts.actions.restored', { name }),
      undo: (database) => setContactArchived(database, id, !archived),
    });
  }

  function setLevel({ id, name, agentLevel }: Contact, level: AgentLevel | null): Promise<unknown> {
    return writeLedger((database) => setContactLevel(database, id, level), {
      message:
        level === null
          ? t('contacts.actions.nowCustomer', { name })
          : t('contacts.actions.nowAgent', { name, level }),
      undo: (database) => setContactLevel(database, id, agentLevel),
    });
  }

  function openLevelMenu(contact: Contact): void {
    showMenu({
      title: t('contacts.editor.level'),
      subtitle: t('contacts.actions.levelSubtitle'),
      items: AGENT_LEVELS.map((level) => ({
        label: t('common.level', { level }),
        isChecked: level === contact.agentLevel,
        onPress: () => setLevel(contact, level),
      })),
    });
  }

  function offerArchiving(contact: Contact): void {
    showToast({
      tone: 'danger',
      message: t('contacts.actions.inUse'),
      action: contact.archived
        ? undefined
        : { label: t('contacts.actions.archive'), onPress: () => setArchived(contact, true) },
    });
  }

  async function removeContact(contact: Contact, onDeleted?: () => void): Promise<void> {
    const result = await writeLedger((database) => deleteContact(database, contact.id), {
      message: t('contacts.actions.deleted', { name: contact.name }),
      undo: revertContactDeletion,
    });
    if (result.ok) onDeleted?.();
    else if (result.error instanceof LedgerError && result.error.code === 'contactInUse')
      offerArchiving(contact);
  }

  function buildKindItems(contact: Contact): MenuItem[] {
    const levelItem = { icon: 'ribbon-outline', onPress: () => openLevelMenu(contact) } as const;
    if (contact.kind === 'customer')
      return [{ ...levelItem, label: t('contacts.actions.makeAgent') }];
    return [
      { ...levelItem, label: t('contacts.actions.changeLevel') },
      {
        label: t('contacts.actions.makeCustomer'),
        icon: 'person-outline',
        tone: 'info',
        onPress: () => setLevel(contact, null),
      },
    ];
  }

  function buildMenuItems(contact: Contact, onDeleted?: () => void): MenuItem[] {
    return [
      ...buildKindItems(contact),
      contact.archived
        ? {
            label: t('common.restore'),
            icon: 'arrow-undo-outline',
            tone: 'success',
            onPress: () => setArchived(contact, false),
          }
        : {
            label: t('contacts.actions.archive'),
            description: t('contacts.actions.archiveDescription'),
            icon: 'archive-outline',
            tone: 'warning',
            onPress: () => setArchived(contact, true),
          },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () => removeContact(contact, onDeleted),
      },
    ];
  }

  return { setArchived, buildMenuItems };
}
