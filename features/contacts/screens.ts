import { ContactDetailScreen } from './detail/ContactDetailScreen';
import { ContactEditorScreen } from './editor/ContactEditorScreen';

export const contactScreens = {
  ContactDetail: ContactDetailScreen,
  ContactEditor: ContactEditorScreen,
};
