import {Button, Overlay} from '@rneui/themed';
import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import type {DatePickerProps} from '../../src/types/device';

const patterns = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export const BrowserDatePicker = ({
  mode,
  value,
  onPick,
  onCancel,
}: DatePickerProps) => {
  const [text, setText] = useState(format(value, patterns[mode]));
  return (
    <Overlay isVisible onBackdropPress={onCancel}>
      <input
        aria-label={`Pick a ${mode}`}
        type={mode}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Button
        title="Done"
        type="clear"
        disabled={text === ''}
        onPress={() => onPick(parse(text, patterns[mode], value))}
      />
    </Overlay>
  );
};
