import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ModelDiagram } from '@/components/diagram/ModelDiagram';
import * as catalogAssets from '@/repositories/bundledCatalog';
import { getBundledContent } from '@test/bundledContent';
import { launchDetail } from '@test/launchDetail';
import { pressButton } from '@test/renderApp';
import { layOutPicture, performGesture } from '@test/stepViewer';

jest.mock('@/components/diagram/ModelDiagram', () => ({ ModelDiagram: jest.fn(() => null) }));

const FRONT_RIGHT_MODEL = catalogAssets.bundledCatalog.blueprints.find(
  ({ id }) => catalogAssets.loadGeometry(id).bestViewIndex === 0,
);

async function launchPicture() {
  await launchDetail(getBundledContent(FRONT_RIGHT_MODEL.id));
  await layOutPicture(screen.getByRole('img', { name: 'Finished model' }));
}

function getViewIndex() {
  return jest.mocked(ModelDiagram).mock.lastCall[0].viewIndex;
}

beforeEach(() => jest.mocked(ModelDiagram).mockClear());

it('loads no geometry before the first turn', async () => {
  const loadGeometry = jest.spyOn(catalogAssets, 'loadGeometry');

  await launchPicture();

  expect(loadGeometry).not.toHaveBeenCalled();
});

it.each([
  ['Turn left', 1],
  ['Turn right', 3],
])('shows the neighboring corner on "%s"', async (name, expectedViewIndex) => {
  await launchPicture();

  await pressButton(name);

  expect(getViewIndex()).toBe(expectedViewIndex);
});

it('shows the opposite corner after two turns', async () => {
  await launchPicture();

  await pressButton('Turn right');
  await pressButton('Turn right');

  expect(getViewIndex()).toBe(2);
});

it('turns left on a swipe to the left', async () => {
  await launchPicture();

  await performGesture('model-swipe', { translationX: -80 });

  expect(getViewIndex()).toBe(1);
});

it('announces the corner after a turn', async () => {
  await launchPicture();

  await pressButton('Turn left');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'From the back right',
  );
});
