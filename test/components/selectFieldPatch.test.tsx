import {fireEvent, screen} from '@testing-library/react-native';
import {SelectField} from '../../src/components/SelectField';
import {renderComponent} from './renderComponent';

// Metro bundles the library's patched source; Jest would load its build output.
jest.mock('react-native-element-dropdown', () =>
  require('react-native-element-dropdown/src'),
);
jest.useFakeTimers();

test('no accessible ancestor hides an option from VoiceOver', () => {
  renderComponent(
    <SelectField
      label="Brand"
      options={[{value: 1, label: 'Tata'}]}
      value={null}
      onChange={() => {}}
    />,
  );

  fireEvent.press(screen.getByRole('combobox', {name: 'Brand'}));

  const accessibleLabels = screen.root
    .findAll(({type, props}) => type === 'View' && props.accessible)
    .map(({props}) => props.accessibilityLabel);
  expect(accessibleLabels).toEqual(['Brand', 'Tata']);
});
