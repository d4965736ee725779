import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {MenuRow} from '../../../components/MenuRow';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import {spacing} from '../../../theme/metrics';
import {EmiRow} from '../../emi/EmiRow';
import {ListingPriceEstimate} from '../../priceEstimate/ListingPriceEstimate';
import type {ListingProps} from './ListingProps';
import {NoticeCard} from './NoticeCard';
import {SellerRow} from './SellerRow';

/** Below the headline: the estimate, the description, the seller and help for a buyer. */
export function ListingInformation({listing}: ListingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {description, modelId} = listing;
  const canBuy = listing.status === 'live' && !listing.isOwner;

  return (
    <>
      <ListingPriceEstimate listing={listing} />
      {description ? (
        <View style={styles.description}>
          <AppText role="heading" variant="cardTitle">
            {t('listings.detail.description')}
          </AppText>
          <AppText selectable color="textSecondary">
            {description}
          </AppText>
        </View>
      ) : null}
      <SellerRow listing={listing} />
      {canBuy && (
        <>
          <EmiRow
            price={listing.price}
            vehicleName={formatListingTitle(listing)}
          />
          <NoticeCard
            icon="verified-user"
            color="accent"
            title={t('listings.detail.safetyTitle')}
            message={t('listings.detail.safetyMessage')}
          />
          {modelId ? (
            <MenuRow
              icon="list-alt"
              label={t('listings.detail.model', {name: listing.modelName})}
              onPress={() => navigation.navigate('ModelDetail', {modelId})}
            />
          ) : null}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({description: {gap: spacing.xs}});
