import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Routes} from '../types/routes';

/** Navigation with `push` and `replace`, for a part of a screen. */
export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
