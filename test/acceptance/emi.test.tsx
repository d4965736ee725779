import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {typeText} from '../support/sellForm';
import {apiBaseUrl} from './support/apiBaseUrl';

/** Opens on other terms than either check's, so that the result can only come from typing. */
async function enterLoan(principal: string, rate: string, months: string) {
  await renderApp({api: {url: apiBaseUrl}, path: 'emi?price=900000'});
  await typeText('Loan amount', principal);
  await typeText('Interest rate', rate);
  await typeText('Tenure', months);
}

test('check 2: 5,00,000 at 9% for 60 months is ₹10,379 a month', async () => {
  await enterLoan('5,00,000', '9', '60');

  expect(screen.getByText('₹10,379')).toBeVisible();
  expect(screen.getByLabelText('Total payable, ₹6,22,751')).toBeVisible();
});

test('check 3: 60,000 at 0% for 12 months is ₹5,000 a month', async () => {
  await enterLoan('60,000', '0', '12');

  expect(screen.getByText('₹5,000')).toBeVisible();
});
