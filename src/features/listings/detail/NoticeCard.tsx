import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import type {ColorName} from '../../../theme/colors';

interface NoticeCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export function NoticeCard({icon, color, title, message}: NoticeCardProps) {
  return (
    <Card padding={12} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <View accessible style={styles.text}>
        <AppText weight="semiBold" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 12},
  text: {flex: 1},
});
