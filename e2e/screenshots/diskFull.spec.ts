import { openScenario, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openScenario(page, 'disk-full'));

test('a failed removal from the Vault', async ({ page }) => {
  await openTab(page, 'Vault');
  await page
    .getByRole('button', { name: /from Vault$/ })
    .first()
    .click();
  await expect(page.getByText("Couldn't save, try again")).toBeInViewport();
  await captureScreen(page, 'vault-save-failed');
});

test('a failed deletion from History', async ({ page }) => {
  await openTab(page, 'History');
  await page
    .getByRole('button', { name: /, finished / })
    .first()
    .click();
  await pressButton(page, 'Delete from History');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByText("Couldn't save, try again")).toBeInViewport();
  await captureScreen(page, 'history-detail-save-failed');
});
