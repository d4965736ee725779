import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormField, type FormFieldProps} from '../../components/FormField';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme/metrics';
import {STAR_VALUES} from './starValues';

interface StarFieldProps extends FormFieldProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarField({value, onChange, ...fieldProps}: StarFieldProps) {
  const {t} = useTranslation();
  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.row}>
        {STAR_VALUES.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', {count: stars})}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={styles.star}>
            <Icon
              name={stars <= value ? 'star' : 'star-border'}
              size={38}
              color="accent"
            />
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginLeft: -spacing.xs},
  star: {padding: spacing.xs},
});
