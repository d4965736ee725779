import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {fieldStyles} from './fieldStyles';
import {FormField, type FormFieldProps} from './FormField';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface PickerFieldProps extends FormFieldProps {
  /** The display text of the current choice. */
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** Looks like a `SelectField`, but the caller opens the picker. */
export function PickerField({
  value,
  onPress,
  placeholder,
  icon = 'expand-more',
  isDisabled = false,
  ...fieldProps
}: PickerFieldProps) {
  const {t} = useTranslation();
  const {label, error} = fieldProps;
  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        accessibilityHint={error}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          fieldStyles.row,
          styles.picker,
          Boolean(error) && fieldStyles.invalid,
          isDisabled && fieldStyles.disabled,
        ]}>
        <AppText
          numberOfLines={1}
          style={[fieldStyles.text, !value && fieldStyles.placeholder]}>
          {value || (placeholder ?? t('common.select'))}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  picker: {gap: 0, paddingRight: spacing.sm},
});
