import type { Page } from '@playwright/test';

import { openScenario, pressButton } from './app';

const PHOTO_PATH = 'assets/icons/icon.png';

export async function openEditor(page: Page, scenarioName: string, titlePrefix: string) {
  await openScenario(page, scenarioName);
  await page.getByRole('searchbox', { name: 'Search models' }).fill(titlePrefix);
  await pressButton(page, new RegExp(`^${titlePrefix}`));
  await pressButton(page, 'Edit');
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function searchLibrary(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search the parts library' }).fill(query);
}

/** From a step's sheet: picks an image through the browser's file chooser. */
export async function addPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Replace photo' }).waitFor();
}
