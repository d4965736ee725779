import type {Route} from '../http/defineRoute.js';
import {articleResource} from './articles/articleResource.js';
import {articleWriteRoutes} from './articles/articleWriteRoutes.js';
import {auditEntryResource} from './auditEntryResource.js';
import {brandResource} from './catalogue/brandResource.js';
import {brandWriteRoutes} from './catalogue/brandWriteRoutes.js';
import {modelResource} from './catalogue/modelResource.js';
import {modelWriteRoutes} from './catalogue/modelWriteRoutes.js';
import {variantResource} from './catalogue/variantResource.js';
import {variantWriteRoutes} from './catalogue/variantWriteRoutes.js';
import {chargeRuleResource} from './chargeRules/chargeRuleResource.js';
import {chargeRuleWriteRoutes} from './chargeRules/chargeRuleWriteRoutes.js';
import {bookingResource} from './dealers/bookingResource.js';
import {dealerResource} from './dealers/dealerResource.js';
import {dealerWriteRoutes} from './dealers/dealerWriteRoutes.js';
import {feedbackResource} from './feedback/feedbackResource.js';
import {markFeedbackHandled} from './feedback/markFeedbackHandled.js';
import {getDashboard} from './getDashboard.js';
import {uploadBrochure} from './media/uploadBrochure.js';
import {uploadEditorialPhoto} from './media/uploadEditorialPhoto.js';
import {addMember} from './members/addMember.js';
import {memberResource} from './members/memberResource.js';
import {removeMember} from './members/removeMember.js';
import {reportActionRoutes} from './reports/reportActionRoutes.js';
import {reportResource} from './reports/reportResource.js';
import {createReadRoutes} from './resources/createReadRoutes.js';
import {getStaffSettings} from './settings/getStaffSettings.js';
import {updateStaffSettings} from './settings/updateStaffSettings.js';
import {userActionRoutes} from './users/userActionRoutes.js';
import {userResource} from './users/userResource.js';

const resources = [
  articleResource,
  auditEntryResource,
  bookingResource,
  brandResource,
  chargeRuleResource,
  dealerResource,
  feedbackResource,
  memberResource,
  modelResource,
  reportResource,
  userResource,
  variantResource,
];

export const staffRoutes: Route[] = [
  ...resources.flatMap(createReadRoutes),
  ...articleWriteRoutes,
  ...brandWriteRoutes,
  ...chargeRuleWriteRoutes,
  ...dealerWriteRoutes,
  ...modelWriteRoutes,
  ...variantWriteRoutes,
  ...reportActionRoutes,
  ...userActionRoutes,
  addMember,
  getDashboard,
  getStaffSettings,
  markFeedbackHandled,
  removeMember,
  updateStaffSettings,
  uploadBrochure,
  uploadEditorialPhoto,
];
