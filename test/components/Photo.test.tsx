import {act, fireEvent, screen} from '@testing-library/react-native';
import {baseApi} from '../../src/api/baseApi';
import {Photo} from '../../src/components/Photo';
import {renderComponent} from './renderComponent';

function renderFailedPhoto() {
  const {store} = renderComponent(
    <Photo uri="file:///missing.jpg" accessibilityLabel="Creta" />,
  );
  fireEvent(screen.getByLabelText('Creta'), 'error');
  return store;
}

test('removes an image that failed to load', () => {
  renderFailedPhoto();

  expect(screen.queryByLabelText('Creta')).toBeNull();
});

test('loads a new uri after a failure', () => {
  renderFailedPhoto();

  screen.rerender(<Photo uri="file:///swift.jpg" accessibilityLabel="Swift" />);

  expect(screen.getByLabelText('Swift')).toBeOnTheScreen();
});

test('loads a failed image again on reconnect', () => {
  const store = renderFailedPhoto();
  act(() => store.dispatch(baseApi.internalActions.onOffline()));

  act(() => store.dispatch(baseApi.internalActions.onOnline()));

  expect(screen.getByLabelText('Creta')).toBeOnTheScreen();
});
