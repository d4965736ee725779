import {enquiriesApi} from '../../api/enquiriesApi';
import {showToast} from '../../components/showToast';
import {useErrorMessage} from '../../hooks/useErrorMessage';

/** Returns a function that blocks or unblocks the other party, and shows a failure. */
export function useEnquiryBlock(): (
  enquiryId: string,
  isBlocked: boolean,
) => Promise<void> {
  const [setEnquiryBlock] = enquiriesApi.useSetEnquiryBlockMutation();
  const getErrorMessage = useErrorMessage();
  return async (enquiryId, isBlocked) => {
    const {error} = await setEnquiryBlock({enquiryId, isBlocked});
    if (error) {
      showToast('error', getErrorMessage(error));
    }
  };
}
