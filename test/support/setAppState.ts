import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

/** Moves the mounted app to the foreground or the background. */
export async function setAppState(status: AppStateStatus) {
  await act(async () => listeners.forEach(listener => listener(status)));
}
