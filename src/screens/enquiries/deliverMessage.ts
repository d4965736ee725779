import type {Schemas} from '../../api/apiTypes';
import {enquiriesApi, type SubjectIds} from '../../api/enquiriesApi';
import type {AppThunk} from '../../store/createAppStore';
import type {Conversation} from './useConversation';

const {endpoints, util} = enquiriesApi;

/** Sends the message and puts the stored one in the cache. Rejects with an `ApiFailure`. */
export function deliverMessage(
  {enquiry, subject}: Conversation,
  input: Schemas['MessageInput'],
): AppThunk {
  return enquiry
    ? appendMessage(enquiry.id, input)
    : startEnquiry(
        {listingId: subject.listing?.id, dealerId: subject.dealer?.id},
        input,
      );
}

function appendMessage(
  enquiryId: string,
  input: Schemas['MessageInput'],
): AppThunk {
  return async dispatch => {
    const message = await dispatch(
      endpoints.createMessage.initiate({enquiryId, ...input}, {track: false}),
    ).unwrap();
    dispatch(
      util.updateQueryData('listMessages', enquiryId, page => {
        if (!page.items.some(({id}) => id === message.id)) {
          page.items.unshift(message);
        }
      }),
    );
  };
}

function startEnquiry(
  subjectIds: SubjectIds,
  input: Schemas['MessageInput'],
): AppThunk {
  return async dispatch => {
    const enquiry = await dispatch(
      endpoints.createEnquiry.initiate(
        {...subjectIds, ...input},
        {track: false},
      ),
    ).unwrap();
    // Loaded before the screen switches to it, so that the composer stays mounted.
    await dispatch(
      endpoints.listMessages.initiate(enquiry.id, {subscribe: false}),
    );
    dispatch(
      util.upsertQueryEntries([
        {
          endpointName: 'lookUpEnquiry',
          arg: subjectIds,
          value: {enquiryId: enquiry.id, subject: enquiry, messagePage: null},
        },
      ]),
    );
  };
}
