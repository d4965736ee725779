import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import {AppText} from '../../components/AppText';
import {OptionRow} from '../../components/OptionRow';
import {QueryContent} from '../../components/QueryContent';
import {Sheet} from '../../components/Sheet';
import {SkeletonRows} from '../../components/SkeletonRows';
import {useVariantLabel} from '../../features/models/useVariantLabel';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useFormat} from '../../hooks/useFormat';

interface ModelVariantSheetProps {
  model: Schemas['ModelSummary'];
  variantId?: string;
  onSelect: (variantId: string) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Loads the variants of `model` and offers them. Open while mounted. */
export function ModelVariantSheet({
  model,
  variantId,
  onSelect,
  onClose,
}: ModelVariantSheetProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const getVariantLabel = useVariantLabel();
  const query = useCachedQuery(catalogueApi.endpoints.getModel, model.id);

  return (
    <Sheet isOpen title={`${model.brandName} ${model.name}`} onClose={onClose}>
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={3} photoPosition="none" />}
        errorTitle={t('model.errorTitle')}>
        {({variants}) => (
          <View role="radiogroup">
            {variants.length === 0 && (
              <AppText color="textSecondary">{t('compare.noVariants')}</AppText>
            )}
            {variants.map(variant => (
              <OptionRow
                key={variant.id}
                label={variant.name}
                description={`${getVariantLabel(variant)} · ${formatShortRupees(variant.exShowroomPrice)}`}
                isSelected={variant.id === variantId}
                onPress={() => {
                  onClose();
                  onSelect(variant.id);
                }}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
