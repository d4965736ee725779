import {act, screen} from '@testing-library/react-native';
import {OfflineBanner} from '../../src/components/OfflineBanner';
import {renderComponent} from './renderComponent';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the age of the data current', () => {
  renderComponent(<OfflineBanner fetchedAt={Date.now() - 20 * MINUTE_MS} />);

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(
    screen.getByText('Offline · Updated 21 minutes ago'),
  ).toBeOnTheScreen();
});

test('says that data under a minute old was updated just now', () => {
  renderComponent(<OfflineBanner fetchedAt={Date.now()} />);

  expect(screen.getByText('Offline · Updated just now')).toBeOnTheScreen();
});
