import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {TabParamList} from './routeTypes';
import {TabBar} from './TabBar';
import {tabRoutes} from './tabRoutes';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabRoutes.map(({name, getComponent}) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}
