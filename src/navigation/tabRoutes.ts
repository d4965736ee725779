import type {FunctionComponent} from 'react';
import type {IconName} from '../components/Icon';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {NewsScreen} from '../screens/news/NewsScreen';
import {ResearchScreen} from '../screens/research/ResearchScreen';
import {SellScreen} from '../screens/sell/SellScreen';
import type {TabParamList, TabScreenProps} from './routeTypes';

export type TabRoute<Names extends keyof TabParamList = keyof TabParamList> = {
  [Name in Names]: {
    name: Name;
    getComponent: () => FunctionComponent<TabScreenProps<Name>>;
    icon: IconName;
    path: string;
  };
}[Names];

export const tabRoutes: TabRoute[] = [
  {name: 'Home', getComponent: () => HomeScreen, icon: 'home', path: ''},
  {
    name: 'Research',
    getComponent: () => ResearchScreen,
    icon: 'directions-car',
    path: 'research',
  },
  {name: 'Sell', getComponent: () => SellScreen, icon: 'add', path: 'sell'},
  {name: 'News', getComponent: () => NewsScreen, icon: 'article', path: 'news'},
  {name: 'More', getComponent: () => MoreScreen, icon: 'menu', path: 'more'},
];
