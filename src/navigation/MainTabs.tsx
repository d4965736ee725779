import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {renderScreenLayout} from './renderScreenLayout';
import type {TabParamList} from './routeTypes';
import {TabBar} from './TabBar';
import {tabRoutes, type TabRoute} from './tabRoutes';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      {tabRoutes.map(renderTab)}
    </Tab.Navigator>
  );
}

function renderTab<Name extends keyof TabParamList>({
  name,
  getComponent,
}: TabRoute<Name>) {
  return (
    <Tab.Screen<Name> key={name} name={name} getComponent={getComponent} />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}
