import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {parseRange, type Range} from '../../../domain/parseRange';
import {spacing} from '../../../theme/metrics';

const BOUND_NAMES = ['minimum', 'maximum'] as const;

export interface RangeFormProps {
  value: Range;
  onChange: (range: Range) => void;
  presets: Range[];
  allowedRange: Required<Range>;
  fieldLabels: Record<keyof Range, string>;
  fieldPrefix?: string;
  formatBound: (bound: number) => string;
  formatRange: (range: Range) => string;
}

/** A preset applies at once; typed bounds apply with the button. */
export function RangeForm({
  value,
  onChange,
  presets,
  allowedRange,
  fieldLabels,
  fieldPrefix,
  formatBound,
  formatRange,
}: RangeFormProps) {
  const {t} = useTranslation();
  const [texts, setTexts] = useState({
    minimum: value.minimum === undefined ? '' : formatBound(value.minimum),
    maximum: value.maximum === undefined ? '' : formatBound(value.maximum),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const maximumRef = useRef<TextInput>(null);
  const result = parseRange(texts, allowedRange);
  const returnKeyProps = {
    minimum: {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => maximumRef.current?.focus(),
    },
    maximum: {
      ref: maximumRef,
      returnKeyType: 'done',
      onSubmitEditing: submitRange,
    },
  } as const;

  function submitRange(): void {
    setIsSubmitted(true);
    if ('range' in result) {
      onChange(result.range);
    }
  }

  function getError(boundName: keyof Range): string | undefined {
    if (
      !isSubmitted ||
      'range' in result ||
      result.invalidBound !== boundName
    ) {
      return undefined;
    }
    return result.cause === 'reversed'
      ? t('listings.filters.reversedRange', {minimum: texts.minimum.trim()})
      : t('listings.filters.outOfRange', {
          minimum: formatBound(allowedRange.minimum),
          maximum: formatBound(allowedRange.maximum),
        });
  }

  return (
    <>
      <View role="radiogroup" style={styles.presets}>
        {presets.map(preset => (
          <Chip
            key={formatRange(preset)}
            role="radio"
            label={formatRange(preset)}
            isSelected={
              preset.minimum === value.minimum &&
              preset.maximum === value.maximum
            }
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
      <View style={styles.fields}>
        {BOUND_NAMES.map(boundName => (
          <TextField
            key={boundName}
            label={fieldLabels[boundName]}
            prefix={fieldPrefix}
            placeholder={t('listings.filters.unlimited')}
            keyboardType="number-pad"
            maxLength={15}
            value={texts[boundName]}
            onChangeText={text => setTexts({...texts, [boundName]: text})}
            {...returnKeyProps[boundName]}
            error={getError(boundName)}
            style={styles.field}
          />
        ))}
      </View>
      <Button label={t('research.showResults')} onPress={submitRange} />
    </>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  fields: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1},
});
