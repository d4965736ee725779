import {fireEvent, screen} from '@testing-library/react-native';
import {Image, ScrollView} from 'react-native';
import {PhotoCarousel} from '../../src/components/PhotoCarousel';
import {setWindowSize} from '../support/setWindowSize';
import {renderComponent} from './renderComponent';

const uris = ['file:///0.jpg', 'file:///1.jpg', 'file:///2.jpg'];

function createCarousel(index: number, onPhotoPress = jest.fn()) {
  return (
    <PhotoCarousel
      uris={uris}
      index={index}
      onIndexChange={jest.fn()}
      onPhotoPress={onPhotoPress}
    />
  );
}

test('reports the index of the pressed photo', () => {
  const onPhotoPress = jest.fn();
  renderComponent(createCarousel(1, onPhotoPress));

  fireEvent.press(screen.getByRole('button', {name: 'Photo 2 of 3'}));

  expect(onPhotoPress).toHaveBeenCalledWith(1);
});

test('loads only the current and adjacent photos', () => {
  renderComponent(createCarousel(0));

  const loadedUris = screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri);

  expect(loadedUris).toEqual(['file:///0.jpg', 'file:///1.jpg']);
});

test('scrolls to a new index', () => {
  setWindowSize(400, 800);
  renderComponent(createCarousel(0));

  screen.rerender(createCarousel(2));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 800,
    animated: false,
  });
  expect(screen.getByText('3/3')).toBeOnTheScreen();
});
