import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {MainTabs} from './MainTabs';
import {renderScreenLayout} from './renderScreenLayout';
import type {RootParamList, StackRoute} from './routeTypes';
import {stackRoutes} from './stackRoutes';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {stackRoutes.map(renderRoute)}
    </Stack.Navigator>
  );
}

function renderRoute<Name extends keyof RootParamList>({
  name,
  getComponent,
  options,
}: StackRoute<Name>) {
  return (
    <Stack.Screen<Name>
      key={name}
      name={name}
      getComponent={getComponent}
      options={options}
    />
  );
}
