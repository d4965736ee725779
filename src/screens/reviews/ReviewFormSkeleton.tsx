import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormContainer} from '../../components/FormContainer';
import {Skeleton} from '../../components/Skeleton';
import {radii, spacing} from '../../theme/metrics';

export function ReviewFormSkeleton() {
  const {t} = useTranslation();
  return (
    <FormContainer>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.fields}>
        <Skeleton height={75} borderRadius={radii.card} />
        <Skeleton width={230} height={50} />
        <Skeleton height={150} borderRadius={radii.card} />
      </View>
    </FormContainer>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.gutter}});
