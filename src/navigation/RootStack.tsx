import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {MainTabs} from './MainTabs';
import type {RootParamList} from './routeTypes';
import {stackRoutes} from './stackRoutes';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {stackRoutes.map(({name, getComponent, options}) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
      ))}
    </Stack.Navigator>
  );
}
