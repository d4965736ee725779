import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '../../components/SectionHeader';
import {spacing} from '../../theme/metrics';

interface HomeSectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function HomeSection({title, onSeeAll, children}: HomeSectionProps) {
  const {t} = useTranslation();
  return (
    <View>
      <SectionHeader
        title={title}
        action={onSeeAll && {label: t('common.seeAll'), onPress: onSeeAll}}
        style={styles.header}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.gutter},
});
