import type { Page } from '@playwright/test';

/** From the Catalog: searches for `title` and opens its Blueprint Detail. */
export async function openBlueprint(page: Page, title: string) {
  await page.getByRole('searchbox', { name: 'Search models' }).fill(title);
  await page
    .getByRole('button')
    .and(page.locator(`[aria-label^=${JSON.stringify(`${title},`)}]`))
    .click();
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
}
