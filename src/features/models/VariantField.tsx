import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {PickerField} from '../../components/PickerField';
import {VariantSheet} from './VariantSheet';

interface VariantFieldProps {
  variants: readonly Schemas['Variant'][];
  variantId: string | undefined;
  onChange: (variantId: string) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function VariantField({
  error,
  style,
  ...choiceProps
}: VariantFieldProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {variants, variantId} = choiceProps;
  const variant = variants.find(({id}) => id === variantId);
  return (
    <>
      <PickerField
        label={t('model.variant')}
        value={
          variant && `${variant.name} · ${t(`vehicle.fuel.${variant.fuel}`)}`
        }
        onPress={() => setIsOpen(true)}
        isDisabled={variants.length === 0}
        error={error}
        style={style}
      />
      <VariantSheet
        {...choiceProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
