import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dealersApi} from '../../../api/dealersApi';
import {MessageState} from '../../../components/MessageState';
import {OptionRow} from '../../../components/OptionRow';
import {QueryContent} from '../../../components/QueryContent';
import {Sheet} from '../../../components/Sheet';
import {SkeletonRows} from '../../../components/SkeletonRows';
import {TextLink} from '../../../components/TextLink';
import {useCachedList} from '../../../hooks/useCachedList';
import {useCityName} from '../../../hooks/useCityName';

interface DealerPickerSheetProps {
  brandId: string;
  rememberedCityId: string;
  dealerId: string | undefined;
  onSelect: (dealerId: string) => void;
  onChangeCity: () => void;
  onClose: () => void;
}

/** Open while mounted. */
export function DealerPickerSheet({
  brandId,
  rememberedCityId,
  dealerId,
  onSelect,
  onChangeCity,
  onClose,
}: DealerPickerSheetProps) {
  const {t} = useTranslation();
  const getCityName = useCityName();
  // Showing the nearest city leaves the remembered one, which also drives quotes.
  const [cityId, setCityId] = useState(rememberedCityId);
  const filters = {brandId, city: cityId};
  const {listDealers} = dealersApi.endpoints;
  const dealerList = useCachedList(listDealers, filters);
  const {currentData} = listDealers.useInfiniteQueryState(filters);
  const nearestCityId = currentData?.pages[0]?.nearestCity;
  const city = getCityName(cityId);

  const nearestCityOffer = nearestCityId && {
    message: t('dealers.nearestCityMessage', {
      city: getCityName(nearestCityId),
    }),
    action: {
      label: t('dealers.showCity', {city: getCityName(nearestCityId)}),
      onPress: () => setCityId(nearestCityId),
    },
  };

  return (
    <Sheet
      isOpen
      title={t('bookings.errors.dealer')}
      onClose={onClose}
      header={
        <TextLink
          icon="location-on"
          label={t('bookings.form.changeCity', {city})}
          onPress={onChangeCity}
        />
      }>
      <QueryContent
        query={dealerList}
        skeleton={<SkeletonRows rowCount={2} photoPosition="none" />}
        errorTitle={t('dealers.errorTitle')}>
        {dealers =>
          dealers.length === 0 ? (
            <MessageState
              icon="storefront"
              title={t('dealers.emptyCityTitle', {city})}
              message={t('bookings.form.noDealers')}
              {...nearestCityOffer}
            />
          ) : (
            <View role="radiogroup">
              {dealers.map(dealer => (
                <OptionRow
                  key={dealer.id}
                  label={dealer.name}
                  description={`${dealer.addressText}\n${dealer.hours}`}
                  isSelected={dealer.id === dealerId}
                  onPress={() => onSelect(dealer.id)}
                />
              ))}
            </View>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
