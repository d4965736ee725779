import {apiClient} from '../../api/apiClient';
import {ActionButton} from '../lists/ActionButton';

interface SuspensionButtonProps {
  userId: string;
  isSuspended: boolean;
}

export function SuspensionButton({userId, isSuspended}: SuspensionButtonProps) {
  const params = {path: {id: userId}};
  return isSuspended ? (
    <ActionButton
      label="Reinstate user"
      successMessage="The user is reinstated."
      sendAction={() => apiClient.POST('/staff/users/{id}/reinstate', {params})}
    />
  ) : (
    <ActionButton
      label="Suspend user"
      successMessage="The user is suspended."
      sendAction={() => apiClient.POST('/staff/users/{id}/suspend', {params})}
      confirmation={{
        title: 'Suspend this user?',
        message:
          'Their live listings are taken down, and they cannot post or send messages until you reinstate them.',
      }}
    />
  );
}
