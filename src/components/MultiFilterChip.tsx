import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {Button} from './Button';
import {Chip} from './Chip';
import type {Option, OptionValue} from './Option';
import {Sheet} from './Sheet';

interface MultiFilterChipProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Lets the caller load the options on first use. */
  onOpen?: () => void;
  /** Shown in the sheet while there are no options: their loading or error state. */
  placeholder?: ReactNode;
}

/** A filter that takes several values. Each choice applies at once. */
export function MultiFilterChip<Value extends OptionValue>({
  label,
  options,
  values,
  onChange,
  onOpen,
  placeholder,
}: MultiFilterChipProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const firstLabel =
    options.find(option => option.value === values[0])?.label ?? label;
  const closeSheet = (): void => setIsOpen(false);

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  }

  return (
    <>
      <Chip
        hasDropdownArrow
        label={
          values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel
        }
        isSelected={values.length > 0}
        onPress={() => {
          setIsOpen(true);
          onOpen?.();
        }}
        onClear={() => onChange([])}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        footer={
          <Button label={t('research.showResults')} onPress={closeSheet} />
        }>
        {options.length === 0 && placeholder}
        <View style={styles.options}>
          {options.map(option => (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={values.includes(option.value)}
              onPress={() => toggleValue(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
