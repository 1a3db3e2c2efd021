import { BoxOrderPickerScreen } from './BoxOrderPickerScreen';
import { BoxDetailScreen } from './detail/BoxDetailScreen';
import { BoxEditorScreen } from './editor/BoxEditorScreen';

export const boxScreens = {
  BoxDetail: BoxDetailScreen,
  BoxEditor: BoxEditorScreen,
  BoxOrderPicker: BoxOrderPickerScreen,
};
