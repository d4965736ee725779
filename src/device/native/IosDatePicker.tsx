import DateTimePicker from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {Button, Modal, StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import type {DatePickerProps} from '../DatePickerProps';

export function IosDatePicker({
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(() => parseISO(value));

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="dark"
            accentColor={colors.accent}
            value={date}
            minimumDate={parseISO(minimumDate)}
            maximumDate={parseISO(maximumDate)}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button
              title={cancelLabel}
              color={colors.textSecondary}
              onPress={onCancel}
            />
            <Button
              title={confirmLabel}
              color={colors.accent}
              onPress={() =>
                onConfirm(formatISO(date, {representation: 'date'}))
              }
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {padding: 10, borderRadius: 15, backgroundColor: colors.surface},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: 20},
});
