import {useNavigation} from '@react-navigation/native';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {baseApi} from '../api/baseApi';
import {MessageState} from '../components/MessageState';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {responsesCleared} from '../store/responseCacheSlice';
import {useAppDispatch} from '../store/storeHooks';

/** A navigator's `screenLayout`. */
export function renderScreenLayout({children}: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Confines a render error to one screen. Without it, a release build exits. */
class ScreenErrorBoundary extends Component<PropsWithChildren> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <ScreenFailure onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

function ScreenFailure({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  /** A cached response may be the cause, and would fail again before any refetch. */
  function retryWithoutCache(): void {
    dispatch(baseApi.util.resetApiState());
    dispatch(responsesCleared());
    onRetry();
  }

  return (
    <Screen>
      <ScreenHeader
        title=""
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
      <MessageState
        icon="error-outline"
        title={t('navigation.failure.title')}
        message={t('navigation.failure.message')}
        action={{label: t('common.retry'), onPress: retryWithoutCache}}
      />
    </Screen>
  );
}
