import Toast from 'react-native-toast-message';
import {messageOf} from './messageOf';

export const showDone = (text: string) =>
  Toast.show({type: 'success', text1: text, visibilityTime: 2500});

export const showAlarm = (text: string) =>
  Toast.show({type: 'alarm', text1: text, visibilityTime: 6000});

/** For an action that has no form to show its error in. */
export const showProblem = (error: unknown) =>
  Toast.show({type: 'error', text1: messageOf(error), visibilityTime: 6000});
