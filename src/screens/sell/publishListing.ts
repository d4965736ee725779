import {toApiFailure} from '../../api/ApiFailure';
import type {Schemas} from '../../api/apiTypes';
import {ownListingsApi} from '../../api/ownListingsApi';
import type {AppThunk} from '../../store/createAppStore';

/** Creates the listing, or updates it if a request whose response was lost created it. */
export function publishListing(
  request: Schemas['CreateListingRequest'],
): AppThunk<Promise<Schemas['ListingDetail']>> {
  const {createListing, updateListing} = ownListingsApi.endpoints;
  return async dispatch => {
    try {
      return await dispatch(createListing.initiate(request)).unwrap();
    } catch (error) {
      if (toApiFailure(error).errorCode !== 'ID_CONFLICT') {
        throw error;
      }
      return dispatch(updateListing.initiate(request)).unwrap();
    }
  };
}
