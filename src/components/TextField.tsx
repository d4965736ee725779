import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {fieldStyles} from './fieldStyles';
import {FormField, type FormFieldProps} from './FormField';

interface TextFieldProps
  extends FormFieldProps, Omit<AppTextInputProps, 'style'> {
  value: string;
  prefix?: string;
  suffix?: string;
}

/** With `multiline` and `maxLength` it shows a character counter. */
export function TextField({
  label,
  error,
  hint,
  style,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const {value, multiline, maxLength, editable = true} = inputProps;

  return (
    <FormField label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          !editable && fieldStyles.disabled,
        ]}>
        <View style={[fieldStyles.row, styles.row]}>
          {prefix ? (
            <AppText variant="input" color="textSecondary">
              {prefix}
            </AppText>
          ) : null}
          <AppTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multilineInput]}
          />
          {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        </View>
        {multiline && maxLength !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.counter}>
            {value.length}/{maxLength}
          </AppText>
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, gap: spacing.xs},
  input: {flex: 1, alignSelf: 'stretch'},
  multilineInput: {
    minHeight: 100,
    maxHeight: 180,
    paddingTop: 12,
    textAlignVertical: 'top',
  },
  counter: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
