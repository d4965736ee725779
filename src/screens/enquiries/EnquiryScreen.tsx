import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {EnquiryDetail} from './EnquiryDetail';
import {GuestInbox} from './GuestInbox';

export function EnquiryScreen({navigation, route}: ScreenProps<'Enquiry'>) {
  const isGuest = useCurrentUser() === null;
  return (
    <Screen>
      {isGuest ? (
        <GuestInbox onBack={navigation.goBack} />
      ) : (
        <ReadingColumn>
          <EnquiryDetail
            key={JSON.stringify(route.params)}
            target={route.params ?? {}}
            onBack={navigation.goBack}
          />
        </ReadingColumn>
      )}
    </Screen>
  );
}
