import { SettingsScreen } from './SettingsScreen';
import { StatusesScreen } from './StatusesScreen';

export const settingsScreens = { Settings: SettingsScreen, Statuses: StatusesScreen };
