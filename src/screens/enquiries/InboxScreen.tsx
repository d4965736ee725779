import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {GuestInbox} from './GuestInbox';
import {Inbox} from './Inbox';

export function InboxScreen({navigation, route}: ScreenProps<'Inbox'>) {
  const isGuest = useCurrentUser() === null;
  return (
    <Screen>
      {isGuest ? (
        <GuestInbox onBack={navigation.goBack} />
      ) : (
        <Inbox listingId={route.params?.listingId} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
