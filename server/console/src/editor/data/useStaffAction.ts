import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useNotify} from 'react-admin';

/** A write outside a form. It reports its outcome and stays pending until the page has reloaded its data. */
export function useStaffAction<Input = void>(
  sendAction: (input: Input) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Input> {
  const notify = useNotify();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendAction,
    onSuccess: () => notify(successMessage, {type: 'success'}),
    onError: error => notify(error.message, {type: 'error'}),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
