import {useCallback, useEffect, useState} from 'react';
import {AppState, Linking} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {showProblem} from '../utils/toasts';

/** Whether the phone refuses to show notifications, and the way to change that. */
export const useNoticePermission = () => {
  const {notifier} = useDevice();
  const [isAllowed, setAllowed] = useState(true);
  const [isInSettings, setInSettings] = useState(false);

  const ask = useCallback(() => {
    notifier.askPermission().then(setAllowed, showProblem);
  }, [notifier]);

  useEffect(ask, [ask]);

  // Not on every return to the app: on Android, asking itself leaves the app for a moment.
  useEffect(() => {
    if (!isInSettings) {
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        setInSettings(false);
        ask();
      }
    });
    return () => subscription.remove();
  }, [isInSettings, ask]);

  const openSettings = () => {
    setInSettings(true);
    void Linking.openSettings();
  };

  return {isAllowed, openSettings};
};
