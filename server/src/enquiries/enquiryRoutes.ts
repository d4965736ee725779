import {blockEnquiry} from './blockEnquiry.js';
import {createEnquiry} from './createEnquiry.js';
import {createMessage} from './createMessage.js';
import {getUnreadCount} from './getUnreadCount.js';
import {listEnquiries} from './listEnquiries.js';
import {listMessages} from './listMessages.js';
import {lookUpEnquiry} from './lookUpEnquiry.js';
import {markEnquiryRead} from './markEnquiryRead.js';
import {unblockEnquiry} from './unblockEnquiry.js';

export const enquiryRoutes = [
  getUnreadCount,
  listEnquiries,
  lookUpEnquiry,
  createEnquiry,
  listMessages,
  createMessage,
  markEnquiryRead,
  blockEnquiry,
  unblockEnquiry,
];
