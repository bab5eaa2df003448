import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../context/ConfirmContext';
import {showNote} from '../utils/toasts';

/**
 * Asks before a screen with unsaved values is left, by whatever way. Gives a
 * function that runs a navigation without asking, for after a save.
 */
export const useLeaveGuard = (hasUnsavedValues: boolean, isSaving = false) => {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const askToDiscard = () =>
    confirm({
      title: 'Leave without saving?',
      message: 'What you have entered here will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    });

  usePreventRemove(hasUnsavedValues || isSaving, async ({data}) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else if (isSaving) {
      // It cannot be called back, and its reply would close whichever screen is then on top.
      showNote('Still saving. Wait a moment');
    } else if (await askToDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate: () => void) => {
    // The outbox or a notice may have opened on top while the save was under way.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(name, params));
    }
    isSaved.current = true;
    navigate();
    isSaved.current = false;
  };
};
