import {fireEvent, screen} from '@testing-library/react-native';
import {SelectField} from '../../src/components/SelectField';
import {renderComponent} from './renderComponent';

// The option list renders further rows from a timer, outside act().
jest.useFakeTimers();

function openBrandField() {
  const onChange = jest.fn();
  const options = [
    {value: 1, label: 'Maruti Suzuki'},
    {value: 2, label: 'Tata'},
  ];
  renderComponent(
    <SelectField
      label="Brand"
      isSearchable
      options={options}
      fallbackOption={{value: 0, label: 'Other'}}
      value={null}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByLabelText('Brand'));
  return {onChange};
}

test('reports the value of the pressed option', () => {
  const {onChange} = openBrandField();

  fireEvent.press(screen.getByText('Tata'));

  expect(onChange).toHaveBeenCalledWith(2);
});

test('lists only the options that match the search', () => {
  openBrandField();

  fireEvent.changeText(screen.getByLabelText('Search'), 'suz');

  expect(screen.getByText('Maruti Suzuki')).toBeOnTheScreen();
  expect(screen.queryByText('Tata')).toBeNull();
});

test('keeps the fallback option when a search matches nothing', () => {
  openBrandField();

  fireEvent.changeText(screen.getByLabelText('Search'), 'Premier');

  expect(screen.getByText('Other')).toBeOnTheScreen();
});
