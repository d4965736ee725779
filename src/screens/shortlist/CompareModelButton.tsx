import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {catalogueApi} from '../../api/catalogueApi';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {useComparison} from '../../features/compare/useComparison';
import {useErrorMessage} from '../../hooks/useErrorMessage';

interface CompareModelButtonProps {
  modelId: string;
}

/** Opens Compare with the model's base variant, unless one of its variants is there already. */
export function CompareModelButton({modelId}: CompareModelButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [fetchModel] = catalogueApi.useLazyGetModelQuery();
  const {variantIds, isRestored, addVariant} = useComparison();

  async function compareModel(): Promise<void> {
    const {data: model, error} = await fetchModel(modelId, true);
    const baseVariant = model?.variants[0];
    if (!baseVariant) {
      showToast(
        'error',
        error ? getErrorMessage(error) : t('compare.noVariants'),
      );
      return;
    }
    if (!model.variants.some(({id}) => variantIds.includes(id))) {
      addVariant(baseVariant.id);
    }
    navigation.navigate('Compare');
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon="compare-arrows"
      label={t('shortlist.compare')}
      isDisabled={!isRestored}
      onPress={compareModel}
    />
  );
}
