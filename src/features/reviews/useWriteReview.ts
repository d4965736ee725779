import {useNavigation} from '@react-navigation/native';
import {useRequireSignIn} from '../signIn/useRequireSignIn';

/** Returns a function that opens the review form, after a sign-in if one is needed. */
export function useWriteReview(modelId: string): () => Promise<void> {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return async () => {
    if (await requireSignIn()) {
      navigation.navigate('WriteReview', {modelId});
    }
  };
}
