import { openScenario } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

const MESSAGES_BY_SCENARIO = {
  'read-fails': "Couldn't open your workshop",
  'newer-format': 'Update Studbench to continue',
  'corrupt-data': 'Some saved data was damaged',
  'render-fails': 'Something came loose',
};

for (const [scenarioName, message] of Object.entries(MESSAGES_BY_SCENARIO)) {
  test(scenarioName, async ({ page }) => {
    await openScenario(page, scenarioName);
    await expect(page.getByText(message)).toBeVisible();
    await captureScreen(page, `recovery-${scenarioName}`);
  });
}
