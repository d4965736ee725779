import {useState} from 'react';
import {Button, Modal, StyleSheet, View} from 'react-native';
import type {DatePickerProps} from '../../src/device/DatePickerProps';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            type="date"
            data-testid="date-picker"
            value={date}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setDate(event.target.value)}
            style={INPUT_STYLE}
          />
          <Button
            title={confirmLabel}
            disabled={date < minimumDate || date > maximumDate}
            onPress={() => onConfirm(date)}
          />
          <Button title={cancelLabel} color="gray" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const INPUT_STYLE = {fontSize: 18, padding: 10};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  dialog: {gap: 10, padding: 20, borderRadius: 15, backgroundColor: 'white'},
});
