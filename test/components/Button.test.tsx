import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from '../../src/components/Button';
import {renderComponent} from './renderComponent';

test('ignores a second press that arrives before the next render', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderComponent(<Button label="Publish" onPress={onPress} />);
  const button = screen.getByRole('button', {name: 'Publish'});

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is busy until the promise from onPress resolves', async () => {
  renderComponent(<Button label="Publish" onPress={() => Promise.resolve()} />);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByRole('button')).toBeBusy();
  expect(await screen.findByRole('button', {busy: false})).toBeEnabled();
});

test.each(['isLoading', 'isDisabled'])('ignores a press while %s', propName => {
  const onPress = jest.fn();
  renderComponent(
    <Button label="Publish" onPress={onPress} {...{[propName]: true}} />,
  );

  fireEvent.press(screen.getByText('Publish'));

  expect(onPress).not.toHaveBeenCalled();
});
