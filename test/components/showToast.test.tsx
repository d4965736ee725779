import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {showToast} from '../../src/components/showToast';
import {ToastHost} from '../../src/components/ToastHost';
import {renderComponent} from './renderComponent';

test('shows and announces the message', () => {
  renderComponent(<ToastHost />);

  act(() => showToast('success', 'Listing saved'));

  expect(screen.getByText('Listing saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Listing saved',
  );
});
