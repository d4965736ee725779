import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon, type IconName} from '../../components/Icon';
import type {Coordinates} from '../../device/LocationProvider';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {measureKilometres} from './dealerGeometry';

interface DealerFactsProps {
  dealer: Schemas['Dealer'];
  userLocation?: Coordinates;
}

export function DealerFacts({dealer, userLocation}: DealerFactsProps) {
  const {t} = useTranslation();
  const {formatKilometres} = useFormat();
  const vehicleTypeName = t(`vehicle.typePlural.${dealer.vehicleType}`);
  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <AppText color="textSecondary" style={styles.text}>
          {dealer.brandNames.join(', ')} · {vehicleTypeName}
        </AppText>
        <Badge label={t('dealers.verified')} tone="success" icon="verified" />
      </View>
      <FactRow icon="location-on" text={dealer.addressText} />
      {userLocation && (
        <FactRow
          icon="near-me"
          text={t('dealers.distance', {
            distance: formatKilometres(measureKilometres(userLocation, dealer)),
          })}
        />
      )}
      <FactRow icon="schedule" text={dealer.hours} />
    </View>
  );
}

function FactRow({icon, text}: {icon: IconName; text: string}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="accent" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: 7},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flexShrink: 1},
});
