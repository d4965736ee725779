import {screen} from '@testing-library/react-native';
import {createRandomPhone} from '../../dev/automation/createRandomPhone';
import {renderApp} from '../support/renderApp';
import {addPhotos, fillDetails, pressButton} from '../support/sellForm';
import {signInThroughSheet} from '../support/signInThroughSheet';
import {apiBaseUrl} from './support/apiBaseUrl';

test("check 1: a guest's listing is pending in My Listings after the OTP", async () => {
  await renderApp({api: {url: apiBaseUrl}, path: 'sell'});
  await fillDetails();
  await pressButton('Next');
  await addPhotos();

  await pressButton('Publish');
  await signInThroughSheet(createRandomPhone(), 'Kavya Iyer');
  await pressButton('Go to My listings');

  expect(await screen.findByRole('button', {name: 'Mark sold'})).toBeVisible();
  expect(screen.getByText('2019 Premier Rio')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});
