import {useState} from 'react';
import {Chip} from '../../../components/Chip';
import {Sheet} from '../../../components/Sheet';
import type {Range} from '../../../domain/parseRange';
import {RangeForm, type RangeFormProps} from './RangeForm';

interface RangeFilterChipProps extends RangeFormProps {
  label: string;
}

export function RangeFilterChip({label, ...formProps}: RangeFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const {value, onChange, formatRange} = formProps;
  const isSet = value.minimum !== undefined || value.maximum !== undefined;

  function applyRange(range: Range): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        hasDropdownArrow
        label={isSet ? formatRange(value) : label}
        isSelected={isSet}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange({})}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <RangeForm {...formProps} onChange={applyRange} />
      </Sheet>
    </>
  );
}
