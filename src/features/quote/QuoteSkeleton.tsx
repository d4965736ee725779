import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {spacing} from '../../theme/metrics';

const LABEL_WIDTHS = [40, 50, 30, 40, 35, 45, 55, 30, 25, 50] as const;

export function QuoteSkeleton() {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card style={styles.card}>
        {LABEL_WIDTHS.map((width, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={`${width}%`} height={14} />
            <Skeleton width="20%" height={14} />
          </View>
        ))}
        <Skeleton height={60} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', justifyContent: 'space-between'},
});
