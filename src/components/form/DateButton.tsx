import {useState} from 'react';
import {useDevice} from '../../context/DeviceContext';
import type {DatePickerProps} from '../../types/device';
import {FieldButton, type FieldButtonProps} from './FieldButton';

type Props = Omit<FieldButtonProps, 'onPress'> &
  Omit<DatePickerProps, 'onCancel'>;

/** Opens the phone's own date or time picker. */
export const DateButton = ({
  mode,
  value,
  maximumDate,
  onPick,
  ...button
}: Props) => {
  const {DatePicker} = useDevice();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FieldButton {...button} onPress={() => setOpen(true)} />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          maximumDate={maximumDate}
          onCancel={() => setOpen(false)}
          onPick={picked => {
            setOpen(false);
            onPick(picked);
          }}
        />
      )}
    </>
  );
};
