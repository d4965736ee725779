import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

/** The server is unreachable in every test: the calculator needs no connection. */
async function openCalculator(query = '') {
  const api = await startFakeApi();
  api.setReachable(false);
  await renderApp({api, path: `emi${query}`});
  await screen.findByText('Monthly EMI');
}

function typeFigure(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test.each([
  ['Loan amount', '9,999', 'Loan amount must be ₹10,000 to ₹5,00,00,000'],
  ['Loan amount', '50000001', 'Loan amount must be ₹10,000 to ₹5,00,00,000'],
  ['Interest rate', '30.1', 'Interest rate must be 0% to 30%'],
  ['Interest rate', '', 'Interest rate must be 0% to 30%'],
  ['Tenure', '5', 'Tenure must be 6 to 96 whole months'],
  ['Tenure', '97', 'Tenure must be 6 to 96 whole months'],
  ['Tenure', '12.5', 'Tenure must be 6 to 96 whole months'],
])('%s of "%s" gives a message and no result', async (label, text, message) => {
  await openCalculator();

  typeFigure(label, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total payable, –')).toBeOnTheScreen();
});

test('accepts figures as people type them', async () => {
  await openCalculator();

  typeFigure('Loan amount', ' ₹ १०,००,००० ');
  typeFigure('Interest rate', '8.5 %');

  expect(screen.getByText('₹20,517')).toBeOnTheScreen();
});

test('groups a typed amount when the field loses focus', async () => {
  await openCalculator();
  typeFigure('Loan amount', '750000');

  fireEvent(screen.getByLabelText('Loan amount'), 'blur', {nativeEvent: {}});

  expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('₹7,50,000');
});

test.each([
  ['increment', '9.25'],
  ['decrement', '9'],
])(
  "a screen reader's %s moves to the adjacent stop",
  async (actionName, text) => {
    await openCalculator();
    typeFigure('Interest rate', '9.1');

    fireEvent(
      screen.getByLabelText('Interest rate slider'),
      'accessibilityAction',
      {
        nativeEvent: {actionName},
      },
    );

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue(text);
  },
);

test('lists the repayment year by year', async () => {
  await openCalculator();

  fireEvent.press(screen.getByRole('button', {name: 'Year-by-year repayment'}));

  expect(screen.getByLabelText(/^Year 5, .*Balance ₹0$/)).toBeOnTheScreen();
});

test('starts from the price less a 20% down payment', async () => {
  await openCalculator('?price=1000000&vehicleName=Nexon');

  expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('₹2,00,000');
  expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('₹8,00,000');
});

test.each([
  ['Down payment', 'Loan amount'],
  ['Loan amount', 'Down payment'],
])('editing %s leaves the rest of the price in %s', async (edited, linked) => {
  await openCalculator('?price=1000000');

  typeFigure(edited, '300000');

  expect(screen.getByLabelText(linked)).toHaveDisplayValue('₹7,00,000');
});

test('refuses a down payment that leaves less than the smallest loan', async () => {
  await openCalculator('?price=1000000');

  typeFigure('Down payment', '995000');

  expect(
    screen.getByText('Down payment must be ₹0 to ₹9,90,000'),
  ).toBeOnTheScreen();
});

test.each(['5000', 'abc', '-1'])('ignores the price %s', async price => {
  await openCalculator(`?price=${price}`);

  expect(screen.queryByLabelText('Down payment')).not.toBeOnTheScreen();
});
