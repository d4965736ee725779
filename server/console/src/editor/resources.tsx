import type {ReactElement} from 'react';
import type {ResourceProps} from 'react-admin';
import {ArticleInputs} from './articles/ArticleInputs';
import {ArticleList} from './articles/ArticleList';
import {AuditEntryList} from './audit/AuditEntryList';
import {BookingList} from './bookings/BookingList';
import {BrandInputs} from './brands/BrandInputs';
import {BrandList} from './brands/BrandList';
import {ChargeRuleInputs} from './chargeRules/ChargeRuleInputs';
import {ChargeRuleList} from './chargeRules/ChargeRuleList';
import {DealerInputs} from './dealers/DealerInputs';
import {DealerList} from './dealers/DealerList';
import {FeedbackList} from './feedback/FeedbackList';
import {CreatePage} from './forms/CreatePage';
import {EditPage} from './forms/EditPage';
import {MemberList} from './members/MemberList';
import {ModelInputs} from './models/ModelInputs';
import {ModelList} from './models/ModelList';
import {ListingList} from './moderation/ListingList';
import {ListingPage} from './moderation/ListingPage';
import {ReportList} from './reports/ReportList';
import {UserList} from './users/UserList';
import {VariantInputs} from './variants/VariantInputs';
import {VariantList} from './variants/VariantList';

/** Each `name` is the path segment after `/staff/`. */
export const resources: ResourceProps[] = [
  {name: 'listings', list: ListingList, show: ListingPage},
  {name: 'reports', list: ReportList},
  {name: 'users', list: UserList, recordRepresentation: 'displayName'},
  {name: 'feedback', list: FeedbackList},
  {
    name: 'brands',
    list: BrandList,
    ...createFormPages('brand', <BrandInputs />),
  },
  {
    name: 'models',
    list: ModelList,
    recordRepresentation: model => `${model.brandName} ${model.name}`,
    ...createFormPages('model', <ModelInputs />),
  },
  {
    name: 'variants',
    list: VariantList,
    recordRepresentation: variant => `${variant.modelName} ${variant.name}`,
    ...createFormPages('variant', <VariantInputs />),
  },
  {
    name: 'articles',
    list: ArticleList,
    ...createFormPages('article', <ArticleInputs />),
  },
  {
    name: 'dealers',
    list: DealerList,
    ...createFormPages('dealer', <DealerInputs />),
  },
  {name: 'bookings', list: BookingList},
  {
    name: 'charge-rules',
    list: ChargeRuleList,
    recordRepresentation: () => 'Tax or fee rule',
    ...createFormPages('rule', <ChargeRuleInputs />),
  },
  {name: 'members', list: MemberList},
  {name: 'audit-entries', list: AuditEntryList},
];

function createFormPages(
  noun: string,
  inputs: ReactElement,
): Pick<ResourceProps, 'create' | 'edit'> {
  return {
    create: <CreatePage noun={noun}>{inputs}</CreatePage>,
    edit: <EditPage noun={noun}>{inputs}</EditPage>,
  };
}
