import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import type {Tone} from '../theme/palettes';
import {messageOf} from './messageOf';

const briefMs = 2500;
const longMs = 6000;

const show = (type: Tone, text: string, visibilityTime: number) => {
  Toast.show({type, text1: text, visibilityTime});
  AccessibilityInfo.announceForAccessibility(text);
};

export const showDone = (text: string) => show('success', text, briefMs);

export const showNote = (text: string) => show('info', text, briefMs);

export const showAlarm = (text: string) => show('alarm', text, longMs);

/** For an action that has no form to show its error in. */
export const showProblem = (error: unknown) =>
  show('error', messageOf(error), longMs);
