import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/showToast';
import {MAX_COMPARED_COUNT} from '../../store/compareSlice';
import {useComparison} from './useComparison';

interface CompareToggleProps {
  variant: Schemas['Variant'];
}

/** Adds a car variant to Compare, or removes it. */
export function CompareToggle({variant: {id, name}}: CompareToggleProps) {
  const {t} = useTranslation();
  const {variantIds, isRestored, addVariant, removeVariant} = useComparison();
  const isCompared = variantIds.includes(id);

  function toggleVariant(): void {
    if (isCompared) {
      removeVariant(id);
    } else if (addVariant(id)) {
      showToast(
        'success',
        t('compare.added', {
          position: variantIds.length + 1,
          maximum: MAX_COMPARED_COUNT,
        }),
      );
    }
  }

  return (
    <IconButton
      icon={isCompared ? 'check-circle' : 'add-circle-outline'}
      color={isCompared ? 'accent' : 'textSecondary'}
      label={t(isCompared ? 'compare.remove' : 'compare.add', {name})}
      isDisabled={!isRestored}
      onPress={toggleVariant}
    />
  );
}
