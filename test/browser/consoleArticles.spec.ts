import {expect} from '@playwright/test';
import {testPhoneNumbers} from '../../dev/automation/testPhoneNumbers';
import {PHOTO_PATH, saveRecord, uploadFile} from './support/consoleActions';
import {test} from './support/consoleTest';
import {createEditorClient} from './support/createEditorClient';

const phone = testPhoneNumbers.editor;

test('an article goes from draft to the News tab', async ({
  page,
  app,
  openConsole,
}) => {
  const title = 'Five checks before a monsoon drive';
  const consolePage = await openConsole({phone, path: '/articles/create'});

  await test.step('a draft stays out of the app', async () => {
    await consolePage.getByLabel('Title').fill(title);
    await consolePage
      .getByRole('textbox', {name: 'Text'})
      .pressSequentially('Start with the tyres.');
    await uploadFile(consolePage, 'Picture', PHOTO_PATH);
    await consolePage.getByRole('figure').waitFor();
    await uploadFile(consolePage, 'Upload cover', PHOTO_PATH);
    await consolePage.getByRole('img', {name: 'The cover'}).waitFor();
    const draft = await saveRecord(consolePage);

    expect(draft.bodyHtml).toContain(
      '<p>Start with the tyres.</p><figure><img',
    );
    await app.openPath('/news');
    await page
      .getByText(/min read/)
      .first()
      .waitFor();
    await expect(page.getByText(title)).toBeHidden();
  });

  await test.step('publishing shows it in the News tab', async () => {
    await consolePage.getByLabel('Published').check();
    await saveRecord(consolePage);

    await app.openPath('/news');
    await expect(page.getByText(title).first()).toBeVisible();
  });
});

test('a table and a captioned picture survive an edit of the text', async ({
  openConsole,
}) => {
  const client = await createEditorClient();
  const [{heroUrl}] = (await client.get('/articles')).data.items;
  const figureHtml = `<figure><img src="${heroUrl}" alt="A red car" /><figcaption>On test</figcaption></figure>`;
  const {data: article} = await client.post('/staff/articles', {
    kind: 'review',
    title: 'Long-term report',
    heroUrl,
    bodyHtml: `<p>Intro</p>${figureHtml}<table><thead><tr><th>Fuel</th></tr></thead><tbody><tr><td>Petrol</td></tr></tbody></table>`,
  });
  const consolePage = await openConsole({
    phone,
    path: `/articles/${article.id}`,
  });

  await consolePage.getByText('Intro', {exact: true}).click();
  await consolePage.keyboard.type(' text');
  const {bodyHtml} = await saveRecord(consolePage);

  expect(bodyHtml).toContain(`<p>Intro text</p>${figureHtml}`);
  expect(bodyHtml).toMatch(/<table>.*<th\b.*Fuel.*<td\b.*Petrol.*<\/table>$/);
});
