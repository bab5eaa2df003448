import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../context/ConfirmContext';

/**
 * Asks before a screen with unsaved values is left, by whatever way. Gives a
 * function that runs a navigation without asking, for after a save.
 */
export const useLeaveGuard = (hasUnsavedValues: boolean) => {
  const navigation = useNavigation();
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

  usePreventRemove(hasUnsavedValues, async ({data}) => {
    if (isSaved.current || (await askToDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate: () => void) => {
    isSaved.current = true;
    navigate();
    isSaved.current = false;
  };
};
