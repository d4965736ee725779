import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {ShortcutButton} from '../../components/ShortcutButton';
import {useComparison} from './useComparison';

interface CompareShortcutProps {
  model: Schemas['ModelDetail'];
  /** Added unless a variant of `model` is in Compare already. */
  variantId: string;
}

/** Opens Compare even when it is full, because that is where a car can be removed. */
export function CompareShortcut({model, variantId}: CompareShortcutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {variantIds, isRestored, addVariant} = useComparison();
  const isCompared = model.variants.some(({id}) => variantIds.includes(id));

  return (
    <ShortcutButton
      icon="compare-arrows"
      label={t('model.actions.compare')}
      isActive={isCompared}
      onPress={() => {
        if (isRestored && !isCompared) {
          addVariant(variantId);
        }
        navigation.navigate('Compare', undefined, {pop: true});
      }}
    />
  );
}
