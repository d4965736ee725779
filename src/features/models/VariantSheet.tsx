import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {OptionSheet} from '../../components/OptionSheet';
import {useFormat} from '../../hooks/useFormat';
import {useVariantLabel} from './useVariantLabel';

interface VariantSheetProps {
  isOpen: boolean;
  onClose: () => void;
  variants: readonly Schemas['Variant'][];
  variantId: string | undefined;
  onChange: (variantId: string) => void;
}

export function VariantSheet({
  variants,
  variantId,
  ...sheetProps
}: VariantSheetProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const getVariantLabel = useVariantLabel();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('model.variant')}
      value={variantId}
      options={variants.map(variant => ({
        value: variant.id,
        label: variant.name,
        description: `${getVariantLabel(variant)} · ${formatShortRupees(variant.exShowroomPrice)}`,
      }))}
    />
  );
}
