import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {fieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({style, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const {value, onChangeText, placeholder} = inputProps;
  return (
    <View style={[fieldStyles.box, fieldStyles.row, style]}>
      <Icon name="search" size={22} color="accent" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, alignSelf: 'stretch'},
  clearButton: {marginHorizontal: -10},
});
