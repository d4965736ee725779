import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageState} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useComparison} from '../../features/compare/useComparison';
import type {ScreenProps} from '../../navigation/routeTypes';
import {CarPickerSheet} from './CarPickerSheet';
import {CompareContent} from './CompareContent';
import {CompareSkeleton} from './CompareSkeleton';
import {useComparedVariants} from './useComparedVariants';

export function CompareScreen({navigation}: ScreenProps<'Compare'>) {
  const {t} = useTranslation();
  const {variantIds, isRestored, addVariant} = useComparison();
  const query = useComparedVariants(variantIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} onBack={navigation.goBack} />
      <QueryOfflineBanner query={query} />
      {isRestored && variantIds.length === 0 ? (
        <MessageState
          icon="compare-arrows"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          action={{label: t('compare.addCar'), onPress: openPicker}}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={<CompareSkeleton />}
          errorTitle={t('compare.errorTitle')}>
          {variants => (
            <CompareContent variants={variants} onAddPress={openPicker} />
          )}
        </QueryContent>
      )}
      {isPickerOpen && (
        <CarPickerSheet
          onSelect={addVariant}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
