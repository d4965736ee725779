import type {ComponentType} from 'react';
import type {IconName} from '../components/Icon';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {NewsScreen} from '../screens/news/NewsScreen';
import {ResearchScreen} from '../screens/research/ResearchScreen';
import {SellScreen} from '../screens/sell/SellScreen';
import type {TabParamList, TabScreenProps} from './routeTypes';

export type TabRoute = {
  [Name in keyof TabParamList]: {
    name: Name;
    getComponent: () => ComponentType<TabScreenProps<Name>>;
    icon: IconName;
    path: string;
  };
}[keyof TabParamList];

export const tabRoutes: TabRoute[] = [
  {name: 'Home', getComponent: () => HomeScreen, icon: 'home', path: ''},
  {name: 'Research', getComponent: () => ResearchScreen, icon: 'directions-car', path: 'research'},
  {name: 'Sell', getComponent: () => SellScreen, icon: 'add', path: 'sell'},
  {name: 'News', getComponent: () => NewsScreen, icon: 'article', path: 'news'},
  {name: 'More', getComponent: () => MoreScreen, icon: 'menu', path: 'more'},
];
