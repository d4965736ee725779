import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {TwoPane} from '../../src/components/TwoPane';
import {setWindowSize} from '../support/setWindowSize';

test.each([
  [599, ['List']],
  [600, ['List', 'Detail']],
])('a window of %d dp shows %j', (windowWidth, expectedPanes) => {
  setWindowSize(windowWidth, 900);

  render(<TwoPane list={<Text>List</Text>} detail={<Text>Detail</Text>} />);

  expect(screen.getAllByRole('text').map(text => text.props.children)).toEqual(
    expectedPanes,
  );
});
