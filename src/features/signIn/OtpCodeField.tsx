import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {limits} from '../../api/generated/limits';
import {AppText} from '../../components/AppText';
import {AppTextInput} from '../../components/AppTextInput';
import {fieldStyles} from '../../components/fieldStyles';
import {normalizeDigits} from '../../domain/normalizeDigits';
import {radii} from '../../theme/metrics';

export const OTP_CODE_LENGTH = limits.OtpVerification.code.maxLength;

interface OtpCodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export function OtpCodeField({value, isInvalid, onChange}: OtpCodeFieldProps) {
  const {t} = useTranslation();

  function handleChangeText(text: string): void {
    onChange(
      normalizeDigits(text).replace(/\D/g, '').slice(0, OTP_CODE_LENGTH),
    );
  }

  return (
    <CodeField
      autoFocus
      InputComponent={AppTextInput}
      aria-label={t('account.signIn.codeLabel')}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      cellCount={OTP_CODE_LENGTH}
      // The native limit would cut a pasted "481 516" before its space is removed.
      maxLength={undefined}
      value={value}
      onChangeText={handleChangeText}
      rootStyle={styles.cells}
      renderCell={({index, symbol, isFocused}) => (
        <View
          key={index}
          aria-hidden
          style={[
            fieldStyles.box,
            styles.cell,
            isInvalid && fieldStyles.invalid,
            isFocused && fieldStyles.focused,
          ]}>
          <AppText variant="title" weight="medium">
            {symbol}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: {gap: 8},
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.thumbnail,
  },
});
