import {useEffect, useState} from 'react';
import {AppState, Linking} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {showProblem} from '../utils/toasts';

/** Whether the phone shows notifications, and the way to change that. */
export const useNoticePermission = () => {
  const {notifier} = useDevice();
  const [isAllowed, setAllowed] = useState(true);

  useEffect(() => {
    const check = () => {
      notifier.isAllowed().then(setAllowed, showProblem);
    };
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [notifier]);

  return {isAllowed, openSettings: () => Linking.openSettings()};
};
