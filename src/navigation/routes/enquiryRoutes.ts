import {EnquiryScreen} from '../../screens/enquiries/EnquiryScreen';
import {InboxScreen} from '../../screens/enquiries/InboxScreen';
import type {StackRoute} from '../routeTypes';

export const enquiryRoutes: StackRoute[] = [
  {name: 'Inbox', getComponent: () => InboxScreen, path: 'inbox'},
  {
    name: 'Enquiry',
    getComponent: () => EnquiryScreen,
    path: 'enquiry/:enquiryId?',
  },
];
