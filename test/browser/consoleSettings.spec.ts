import {expect} from '@playwright/test';
import {testPhoneNumbers} from '../../dev/automation/testPhoneNumbers';
import {clickSave} from './support/consoleActions';
import {test} from './support/consoleTest';
import {createEditorClient} from './support/createEditorClient';

test("combining a conflicting settings edit keeps both editors' changes", async ({
  openConsole,
}) => {
  const consolePage = await openConsole({
    phone: testPhoneNumbers.editor,
    path: '/settings',
  });
  await consolePage.getByLabel('Helpline hours').fill('All day');
  const client = await createEditorClient();
  const {data: settings} = await client.get('/staff/settings');
  await client.put('/staff/settings', {
    ...settings,
    grievanceContact: 'Nisha Menon',
    expectedVersion: settings.version,
  });
  await clickSave(consolePage);

  await consolePage.getByRole('button', {name: 'Combine changes'}).click();
  await clickSave(consolePage);

  await consolePage.getByText('The settings are saved.').waitFor();
  expect((await client.get('/staff/settings')).data).toMatchObject({
    helplineHours: 'All day',
    grievanceContact: 'Nisha Menon',
  });
});
