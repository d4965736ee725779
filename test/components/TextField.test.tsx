import {screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {AccessibilityInfo, TextInput} from 'react-native';
import {TextField} from '../../src/components/TextField';
import {renderComponent} from './renderComponent';

test('shows and announces its error', () => {
  renderComponent(<TextField label="Year" value="" error="Enter a year" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a year');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a year',
  );
});

test('a multiline field counts its characters against maxLength', () => {
  renderComponent(
    <TextField label="Description" value="Clean" multiline maxLength={1000} />,
  );

  expect(screen.getByText('5/1000')).toBeOnTheScreen();
});

test('passes its ref to the input', () => {
  const ref = createRef<TextInput>();

  renderComponent(<TextField ref={ref} label="Year" value="" />);

  expect(ref.current).toBeInstanceOf(TextInput);
});
