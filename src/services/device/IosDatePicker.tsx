import DateTimePicker from '@react-native-community/datetimepicker';
import {Button, Overlay} from '@rneui/themed';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DatePickerProps} from '../../types/device';

/** The iOS picker is a bare view that reports every change, so this adds Done. */
export const IosDatePicker = ({
  mode,
  value,
  maximumDate,
  onPick,
  onCancel,
}: DatePickerProps) => {
  const [chosen, setChosen] = useState(value);

  return (
    <Overlay isVisible onBackdropPress={onCancel} overlayStyle={styles.dialog}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={chosen}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setChosen(date)}
      />
      <View style={styles.actions}>
        <Button
          title="Cancel"
          type="outline"
          onPress={onCancel}
          containerStyle={styles.action}
        />
        <Button
          title="Done"
          onPress={() => onPick(chosen)}
          containerStyle={styles.action}
        />
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: {borderRadius: 10, padding: 15},
  actions: {flexDirection: 'row', gap: 10, marginTop: 10},
  action: {flex: 1},
});
