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

async function createArticle(bodyHtml: string) {
  const client = await createEditorClient();
  const {data: article} = await client.post('/staff/articles', {
    kind: 'review',
    title: 'Long-term report',
    heroUrl: await findPhotoUrl(),
    bodyHtml,
  });
  return `/articles/${article.id}`;
}

async function findPhotoUrl() {
  const client = await createEditorClient();
  return (await client.get('/articles')).data.items[0].heroUrl;
}

test('every kind of markup survives an edit of the text', async ({
  openConsole,
}) => {
  const markup = [
    '<p>CO<sub>2</sub> from 1,497 cm<sup>3</sup>, <u>now</u> <s>₹9 lakh</s></p><hr /><h4>Running costs</h4>',
    `<figure><img src="${await findPhotoUrl()}" alt="A red car" /><figcaption>On test</figcaption></figure>`,
    '<table><caption>Engines</caption><tbody>',
  ].join('');
  const path = await createArticle(
    `<p>Intro</p>${markup}<tr><th>Fuel</th></tr><tr><td>Petrol</td></tr></tbody></table>`,
  );
  const consolePage = await openConsole({phone, path});

  await consolePage.getByText('Intro', {exact: true}).click();
  await consolePage.keyboard.type(' text');
  const {bodyHtml} = await saveRecord(consolePage);

  expect(bodyHtml).toContain(`<p>Intro text</p>${markup}<tr><th`);
  expect(bodyHtml).toMatch(/Fuel.*<td\b.*Petrol.*<\/table>$/);
});

test('an editor gives a table a caption', async ({openConsole}) => {
  const path = await createArticle('<table><tr><td>Petrol</td></tr></table>');
  const consolePage = await openConsole({phone, path});

  await consolePage.getByText('Petrol', {exact: true}).click();
  await consolePage
    .getByRole('textbox', {name: 'Table caption'})
    .pressSequentially('Engines');
  const {bodyHtml} = await saveRecord(consolePage);

  expect(bodyHtml).toContain('<table><caption>Engines</caption>');
});
