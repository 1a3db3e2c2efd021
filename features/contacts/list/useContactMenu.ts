import { useTranslation } from 'react-i18next';

import { showMenu, type MenuItem } from '../../../components/overlays/menuStore';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { Contact } from '../../../lib/contacts/contact';
import { describeContactKind } from '../describeContactKind';
import { useContactActions } from '../useContactActions';

/** Returns the function that opens a row's menu. */
export function useContactMenu(): (contact: Contact) => void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { buildMenuItems } = useContactActions();

  return function openContactMenu(contact: Contact): void {
    const contactId = contact.id;
    const items: MenuItem[] = [
      {
        label: t('common.edit'),
        icon: 'create-outline',
        tone: 'info',
        onPress: () => navigation.navigate('ContactEditor', { contactId }),
      },
    ];
    if (!contact.archived) {
      items.unshift({
        label: t('contacts.actions.newOrder'),
        icon: 'add',
        tone: 'success',
        onPress: () => navigation.navigate('OrderEditor', { contactId }),
      });
    }
    showMenu({
      title: contact.name,
      subtitle: describeContactKind(contact, t),
      items: [...items, ...buildMenuItems(contact)],
    });
  };
}
