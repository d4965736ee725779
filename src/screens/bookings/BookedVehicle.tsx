import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {MediaPhoto} from '../../components/MediaPhoto';
import {radii} from '../../theme/metrics';

interface BookedVehicleProps {
  booking: Schemas['Booking'];
  isOnLight?: boolean;
  /** Shown above the name. */
  badge?: ReactNode;
}

export function BookedVehicle({
  booking,
  isOnLight = false,
  badge,
}: BookedVehicleProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <MediaPhoto
        path={booking.coverUrl}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        {badge}
        <AppText
          variant="cardTitle"
          color={isOnLight ? 'textOnLight' : 'textPrimary'}>
          {`${booking.brandName} ${booking.modelName}`}
        </AppText>
        <AppText
          variant="caption"
          color={isOnLight ? 'textSecondaryOnLight' : 'textSecondary'}>
          {`${booking.variantName} · ${t(`vehicle.fuel.${booking.fuel}`)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  photo: {width: 100},
  text: {flex: 1, gap: 2},
});
