import {StyleSheet, View} from 'react-native';
import {Chip} from './Chip';
import {FormField, type FormFieldProps} from './FormField';
import type {Option, OptionValue} from './Option';

interface ChoiceChipsProps<Value extends OptionValue> extends FormFieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>) {
  return (
    <FormField {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            isStretched
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -4,
  },
});
