import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import type {Coordinates} from '../../device/LocationProvider';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {spacing} from '../../theme/metrics';
import {measureKilometres} from './dealerGeometry';

interface DealerCardProps {
  dealer: Schemas['Dealer'];
  userLocation?: Coordinates;
  isSelected: boolean;
  onPress: () => void;
}

export function DealerCard({
  dealer,
  userLocation,
  isSelected,
  onPress,
}: DealerCardProps) {
  const {formatKilometres} = useFormat();
  const isCompact = useIsCompactList();
  return (
    <Card onPress={onPress} isSelected={isSelected} style={styles.card}>
      {!isCompact && (
        <IconCircle
          icon={dealer.vehicleType === 'car' ? 'directions-car' : 'two-wheeler'}
        />
      )}
      <View style={styles.details}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {dealer.name}
        </AppText>
        <View style={styles.brandRow}>
          <AppText numberOfLines={1} style={styles.brands}>
            {dealer.brandNames.join(', ')}
          </AppText>
          {userLocation && (
            <AppText weight="semiBold" color="accent">
              {formatKilometres(measureKilometres(userLocation, dealer))}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {dealer.addressText}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  details: {flex: 1, gap: 2},
  brandRow: {flexDirection: 'row', gap: spacing.sm},
  brands: {flex: 1},
});
