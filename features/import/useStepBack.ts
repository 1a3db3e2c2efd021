import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes the header's arrow, Android Back and the iOS swipe go back one step within the screen. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
