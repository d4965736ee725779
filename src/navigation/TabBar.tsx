import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {SellTabButton} from './SellTabButton';
import {tabRoutes} from './tabRoutes';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (route) {
      // Lists listen for this event, to scroll to the top on a repeated press.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.xs)},
      ]}>
      <View role="tablist" style={styles.tabs}>
        {tabRoutes.map(({name, icon}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'background' : 'textSecondaryOnLight';
          const label = t(`navigation.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}>
              {name === 'Sell' ? (
                <SellTabButton icon={icon} isSelected={isSelected} />
              ) : (
                <Icon name={icon} size={26} color={color} />
              )}
              <AppText
                variant="caption"
                color={color}
                weight={isSelected ? 'semiBold' : 'regular'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', backgroundColor: colors.surfaceLight},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: 650},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 60,
  },
});
