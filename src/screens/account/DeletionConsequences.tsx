import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {formatMobileNumber} from '../../domain/formatMobileNumber';
import {spacing} from '../../theme/metrics';

const CONSEQUENCES = [
  {name: 'listings', icon: 'sell'},
  {name: 'enquiries', icon: 'chat-bubble-outline'},
  {name: 'reviews', icon: 'star-outline'},
  {name: 'bookings', icon: 'event-busy'},
  {name: 'devices', icon: 'logout'},
] as const;

export function DeletionConsequences({phone}: {phone: string}) {
  const {t} = useTranslation();
  const unbreakablePhone = formatMobileNumber(phone).replaceAll(' ', '\u00A0');
  return (
    <>
      <View style={styles.intro}>
        <IconCircle icon="delete-forever" diameter={72} color="danger" />
        <AppText role="heading" variant="section" style={styles.centredText}>
          {t('account.deletion.heading')}
        </AppText>
        <AppText color="textSecondary" style={styles.centredText}>
          {t('account.deletion.intro', {phone: unbreakablePhone})}
        </AppText>
      </View>
      <Card style={styles.list}>
        {CONSEQUENCES.map(({name, icon}) => (
          <View key={name} style={styles.row}>
            <Icon name={icon} size={20} color="danger" />
            <AppText style={styles.rowText}>
              {t(`account.deletion.${name}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('account.deletion.kept')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: spacing.sm},
  centredText: {textAlign: 'center'},
  list: {gap: spacing.md},
  row: {flexDirection: 'row', gap: 12},
  rowText: {flex: 1},
});
