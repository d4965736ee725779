import {useState} from 'react';
import {Chip} from './Chip';
import type {Option, OptionValue} from './Option';
import {OptionSheet} from './OptionSheet';

interface FilterChipProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A single-choice filter. While it is set, the chip shows the choice and clears with a tap. */
export function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasDropdownArrow
        label={options.find(option => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
