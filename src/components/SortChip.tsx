import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';
import type {Option, OptionValue} from './Option';
import {OptionSheet} from './OptionSheet';

interface SortChipProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SortChip<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SortChipProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('research.sortBy');
  return (
    <>
      <Chip
        icon="swap-vert"
        label={options.find(option => option.value === value)?.label ?? title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
