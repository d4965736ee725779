import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {enquiriesApi} from '../../api/enquiriesApi';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useAppSelector} from '../../store/storeHooks';
import type {Conversation} from './useConversation';

/** Marks the loaded messages as read while the user can see them. */
export function useReadMarker({enquiry, messages}: Conversation): void {
  const [markEnquiryRead] = enquiriesApi.useMarkEnquiryReadMutation();
  const isScreenFocused = useIsFocused();
  const isInForeground = useAppSelector(state => state.api.config.focused);
  const isOffline = useIsOffline();
  const canMark = isScreenFocused && isInForeground && !isOffline;
  const enquiryId = enquiry?.unreadCount ? enquiry.id : undefined;
  const sequence = messages[0]?.sequence;

  useEffect(() => {
    if (canMark && enquiryId && sequence) {
      markEnquiryRead({enquiryId, sequence});
    }
  }, [markEnquiryRead, canMark, enquiryId, sequence]);
}
