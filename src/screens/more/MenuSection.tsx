import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';

interface MenuSectionProps {
  title: string;
  children: ReactNode;
}

export function MenuSection({title, children}: MenuSectionProps) {
  return (
    <View>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
