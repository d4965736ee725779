import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {TextLink} from '../../../components/TextLink';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import type {ListingFormValues} from '../../../domain/listingForm/ListingFormValues';
import {parseInteger} from '../../../domain/parseInteger';
import {useCityName} from '../../../hooks/useCityName';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../theme/metrics';

/** Repeats the first step's values, which cannot change while the second step shows. */
export function DetailsSummary({onEdit}: {onEdit: () => void}) {
  const {t} = useTranslation();
  const {formatRupees, formatKilometres} = useFormat();
  const getCityName = useCityName();
  const values = useFormContext<ListingFormValues>().getValues();
  const title = formatListingTitle({
    year: parseInteger(values.year) ?? 0,
    brandName: values.brand?.name.trim() ?? '',
    modelName: values.model?.name.trim() ?? '',
    variantName: values.variant?.name,
  });
  const facts = [
    formatRupees(parseInteger(values.price) ?? 0),
    formatKilometres(parseInteger(values.kmDriven) ?? 0),
    getCityName(values.city ?? ''),
  ];

  return (
    <Card padding={spacing.sm} style={styles.card}>
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
      </View>
      <TextLink
        label={t('sell.change')}
        accessibilityLabel={t('sell.changeDetails')}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1, paddingLeft: spacing.xs},
});
