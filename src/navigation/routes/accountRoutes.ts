import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/account/EditProfileScreen';
import {LegalScreen} from '../../screens/account/LegalScreen';
import type {StackRoute} from '../routeTypes';

export const accountRoutes: StackRoute[] = [
  {name: 'EditProfile', getComponent: () => EditProfileScreen, path: 'profile'},
  {
    name: 'DeleteAccount',
    getComponent: () => DeleteAccountScreen,
    path: 'profile/delete',
  },
  {name: 'Legal', getComponent: () => LegalScreen, path: 'legal/:document'},
];
