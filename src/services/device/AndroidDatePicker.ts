import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../types/device';

/**
 * Opens the system's dialog once. The library's own component opens it again
 * whenever a handler changes, which throws away what the user has chosen.
 */
export const AndroidDatePicker = ({
  mode,
  value,
  maximumDate,
  onPick,
  onCancel,
}: DatePickerProps) => {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
