import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Schemas} from '../api/apiTypes';
import {createDirectionsUrl} from './createDirectionsUrl';
import {ExternalLinkButton} from './ExternalLinkButton';

interface DirectionsButtonProps {
  dealer: Schemas['Dealer'];
  style?: StyleProp<ViewStyle>;
}

/** Opens the maps app. A device without one gets an offer to copy the address. */
export function DirectionsButton({dealer, style}: DirectionsButtonProps) {
  const {t} = useTranslation();
  return (
    <ExternalLinkButton
      label={t('dealers.directions')}
      icon="directions"
      variant="secondary"
      size="small"
      url={createDirectionsUrl(dealer)}
      fallback={{
        title: t('dealers.noMapsApp'),
        text: dealer.addressText,
        copyLabel: t('dealers.copyAddress'),
      }}
      style={style}
    />
  );
}
