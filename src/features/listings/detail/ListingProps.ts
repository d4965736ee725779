import type {Schemas} from '../../../api/apiTypes';

export interface ListingProps {
  listing: Schemas['ListingDetail'];
}
