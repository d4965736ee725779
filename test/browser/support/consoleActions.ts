import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import {TEST_OTP_CODE} from '../../../dev/automation/createSession';

export const PHOTO_PATH = path.join(
  __dirname,
  '../../fakes/fixtures/photo.jpg',
);

export async function signInWithCode(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('6-digit code').fill(TEST_OTP_CODE);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('combobox', {name: label}).click();
  await page.getByRole('option', {name: option, exact: true}).click();
}

export async function uploadFile(
  page: Page,
  buttonName: string,
  file: string | {name: string; mimeType: string; buffer: Buffer},
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: buttonName, exact: true}).click(),
  ]);
  await fileChooser.setFiles(file);
}

export async function clickSave(page: Page) {
  await page.getByRole('button', {name: 'Save'}).click();
}

/** Saves the form, and returns the record that the server stored. */
export async function saveRecord(page: Page) {
  const [response] = await Promise.all([
    page.waitForResponse(candidate => candidate.request().method() !== 'GET'),
    clickSave(page),
  ]);
  expect(response.ok(), await response.text()).toBe(true);
  const record = await response.json();
  await page.waitForURL(new RegExp(record.id));
  await page.getByRole('button', {name: 'Delete'}).waitFor();
  return record;
}
