import {View} from 'react-native';
import type {Option, OptionValue} from './Option';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value extends OptionValue> {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
  title: string;
  options: readonly (Option<Value> & {description?: string})[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
