import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {OwnListingBrowser} from './myListings/OwnListingBrowser';

export function MyListingsScreen({navigation}: ScreenProps<'MyListings'>) {
  const {t} = useTranslation();
  const isSignedIn = useCurrentUser() !== null;

  function openSellTab(): void {
    navigation.popTo('Tabs', {screen: 'Sell'});
  }

  const header = (
    <ScreenHeader
      title={t('sell.mine.title')}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon="add"
          color="accent"
          label={t('sell.title')}
          onPress={openSellTab}
        />
      }
    />
  );

  return (
    <Screen>
      {isSignedIn ? (
        <OwnListingBrowser header={header} onSell={openSellTab} />
      ) : (
        <>
          {header}
          <SignedOutState icon="sell" message={t('sell.mine.signedOut')} />
        </>
      )}
    </Screen>
  );
}
