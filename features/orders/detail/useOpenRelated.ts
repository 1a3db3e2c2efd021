import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface RelatedScreens {
  openContact: (contactId: string) => void;
  openBox: (boxId: string) => void;
}

/** Goes back when the order was opened from that contact or box, so that the stack cannot cycle. */
export function useOpenRelated(): RelatedScreens {
  const navigation = useStackNavigation();

  function isPreviousRoute(name: string, id: string): boolean {
    const route = navigation.getState().routes.at(-2);
    return route?.name === name && Object.values(route.params ?? {}).includes(id);
  }

  return {
    openContact(contactId) {
      if (isPreviousRoute('ContactDetail', contactId)) navigation.goBack();
      else navigation.navigate('ContactDetail', { contactId });
    },
    openBox(boxId) {
      if (isPreviousRoute('BoxDetail', boxId)) navigation.goBack();
      else navigation.navigate('BoxDetail', { boxId });
    },
  };
}
