import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {FormContainer} from '../../src/components/FormContainer';

afterEach(() => jest.restoreAllMocks());

/** The input is 100 dp high, and starts `inputTop` dp into the form. */
function renderFocusedForm(inputTop: number) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasure) => onMeasure(0, inputTop, 350, 100),
  });
  render(<FormContainer>{null}</FormContainer>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView has no content view.
  scrollView.props.innerViewRef.current = {};
  scrollView.instance.scrollTo.mockClear();
  return scrollView;
}

function shrinkViewport(scrollView, height: number) {
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height}}});
}

test('scrolls to a focused input that the iOS keyboard covers', () => {
  const scrollView = renderFocusedForm(500);

  shrinkViewport(scrollView, 300);

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({y: 360});
});

test('stays in position while the focused input is visible', () => {
  const scrollView = renderFocusedForm(100);

  shrinkViewport(scrollView, 300);

  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});
