import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', {name, disabled: false});
  // The asynchronous act() also covers the microtasks of an async handler.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: string, optionLabel: string) {
  fireEvent.press(
    await screen.findByLabelText(new RegExp(`^${fieldLabel}(, .*)?$`)),
  );
  const options = await screen.findAllByText(optionLabel);
  fireEvent.press(options.at(-1));
}

/** Fills step 1 with a typed brand and model, which needs no catalogue. */
export async function fillDetails({year = '2019'} = {}) {
  await selectOption('Brand', 'Other');
  await typeText('Brand name', 'Premier');
  await typeText('Model name', 'Rio');
  await selectOption('Transmission', 'Manual');
  await typeText('Year', year);
  await typeText('Km driven', '42,000');
  fireEvent.press(screen.getByRole('radio', {name: 'Petrol'}));
  fireEvent.press(screen.getByRole('radio', {name: '1st'}));
  await pressButton('City');
  fireEvent.press(await screen.findByRole('radio', {name: /^Pune/}));
  await typeText('Price', '₹ 4,85,000');
}

/** Picks from the gallery, and waits until the form holds `expectedCount` photos. */
export async function addPhotos(expectedCount = 1) {
  await pressButton('Add photos');
  await pressButton('Choose from gallery');
  await screen.findByLabelText(`Remove photo ${expectedCount}`);
}
