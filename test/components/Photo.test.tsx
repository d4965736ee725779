import {fireEvent, screen} from '@testing-library/react-native';
import {Photo} from '../../src/components/Photo';
import {renderComponent} from './renderComponent';

function renderFailedPhoto() {
  renderComponent(
    <Photo uri="file:///missing.jpg" accessibilityLabel="Creta" />,
  );
  fireEvent(screen.getByLabelText('Creta'), 'error');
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
