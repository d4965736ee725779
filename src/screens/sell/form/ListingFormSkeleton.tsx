import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormContainer} from '../../../components/FormContainer';
import {Skeleton} from '../../../components/Skeleton';
import {radii, sizes, spacing} from '../../../theme/metrics';
import {FieldRow} from './FieldRow';

const FIELD_ROW_COUNT = 4;

export function ListingFormSkeleton() {
  const {t} = useTranslation();
  const control = <Skeleton height={sizes.input} borderRadius={radii.card} />;
  const field = (
    <>
      <Skeleton width="45%" height={12} />
      {control}
    </>
  );
  return (
    <FormContainer>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.rows}>
        {control}
        {Array.from({length: FIELD_ROW_COUNT}, (_, rowIndex) => (
          <FieldRow key={rowIndex}>
            {field}
            {field}
          </FieldRow>
        ))}
      </View>
    </FormContainer>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.gutter}});
