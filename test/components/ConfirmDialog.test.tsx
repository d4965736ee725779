import {fireEvent, screen} from '@testing-library/react-native';
import {ConfirmDialog} from '../../src/components/ConfirmDialog';
import {renderComponent} from './renderComponent';

function renderDialog() {
  const onCancel = jest.fn();
  renderComponent(
    <ConfirmDialog
      isOpen
      title="Delete this listing?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={() => new Promise(() => {})}
      onCancel={onCancel}
    />,
  );
  return {onCancel};
}

test('the back button cancels', () => {
  const {onCancel} = renderDialog();

  fireEvent(screen.getByText('Delete this listing?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cannot be cancelled while onConfirm is pending', () => {
  const {onCancel} = renderDialog();
  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));

  fireEvent(screen.getByText('Delete this listing?'), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
  expect(screen.getByRole('button', {name: 'Cancel'})).toBeDisabled();
});
