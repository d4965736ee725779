import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {colors} from '../theme/colors';

/** A pull-to-refresh control that spins for the user's pull, not for background refetches. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.background]}
      progressBackgroundColor={colors.accent}
    />
  );
}
