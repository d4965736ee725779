import {fireEvent, screen} from '@testing-library/react-native';
import {Chip} from '../../src/components/Chip';
import {renderComponent} from './renderComponent';

test('the clear button calls onClear and not onPress', () => {
  const onPress = jest.fn();
  const onClear = jest.fn();
  renderComponent(
    <Chip label="SUV" isSelected onPress={onPress} onClear={onClear} />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Clear SUV'}));

  expect(onClear).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test('an unselected chip has no clear button', () => {
  renderComponent(<Chip label="SUV" onPress={jest.fn()} onClear={jest.fn()} />);

  expect(screen.queryByRole('button', {name: 'Clear SUV'})).toBeNull();
});
