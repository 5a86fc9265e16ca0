import { openScenario, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('empty Vault', async ({ page }) => {
  await openScenario(page, 'empty');
  await openTab(page, 'Vault');
  await expect(page.getByText('No favorites yet')).toBeInViewport();
  await captureScreen(page, 'vault-empty');
});

for (const scenarioName of ['sample', 'long-text']) {
  test(`Vault in the ${scenarioName} scenario`, async ({ page }) => {
    await openScenario(page, scenarioName);
    await openTab(page, 'Vault');
    const removeButton = page.getByRole('button', { name: /from Vault$/ }).first();
    await expect(removeButton).toBeInViewport();
    await captureScreen(page, `vault-${scenarioName}`);

    await removeButton.click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport();
    await captureScreen(page, `vault-undo-${scenarioName}`);
  });
}
