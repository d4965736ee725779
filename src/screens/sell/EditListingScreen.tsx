import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {listingsApi} from '../../api/listingsApi';
import {MessageState} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {ScreenProps} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';
import {EditListingForm} from './EditListingForm';
import {ListingFormSkeleton} from './form/ListingFormSkeleton';

export function EditListingScreen({
  navigation,
  route,
}: ScreenProps<'EditListing'>) {
  const {t} = useTranslation();
  // Set once, so that neither a refetch nor an expired session resets the form.
  const [original, setOriginal] = useState<Schemas['ListingDetail']>();
  const query = useCachedQuery(
    listingsApi.endpoints.getListing,
    route.params.listingId,
  );
  const {data, isFetching} = query;
  if (!original && !isFetching && data?.isOwner && data.status !== 'sold') {
    setOriginal(data);
  }

  const skeleton = <ListingFormSkeleton />;
  const unavailableState = {
    icon: 'edit-off',
    title: t('sell.edit.unavailableTitle'),
    message: t('sell.edit.unavailableMessage'),
    action: {
      label: t('sell.mine.title'),
      onPress: () => navigation.popTo('MyListings'),
    },
  } as const;

  return (
    <Screen>
      <ScreenHeader title={t('sell.edit.title')} onBack={navigation.goBack} />
      <View style={styles.banner}>
        <QueryOfflineBanner query={query} />
      </View>
      {original ? (
        <EditListingForm
          listing={original}
          currentStatus={data?.status ?? original.status}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={skeleton}
          errorTitle={t('listings.detail.errorTitle')}
          notFoundState={unavailableState}>
          {() =>
            isFetching ? skeleton : <MessageState {...unavailableState} />
          }
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({banner: {marginBottom: spacing.sm}});
