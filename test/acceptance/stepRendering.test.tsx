import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { StepDiagram } from '@/components/diagram/StepDiagram';
import { Touchable } from '@/components/shared/Touchable';
import { pressButton } from '@test/renderApp';
import { openDiagram } from '@test/stepPicture';
import { resumeBuild } from '@test/stepViewer';

jest.mock('@/components/diagram/StepDiagram', () => ({ StepDiagram: jest.fn(() => null) }));
jest.mock('@/components/shared/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/shared/Touchable').Touchable),
}));

describe('rendering', () => {
  it('renders the diagram once on Next', async () => {
    await openDiagram();
    jest.mocked(StepDiagram).mockClear();

    await pressButton('Next');

    expect(StepDiagram).toHaveBeenCalledTimes(1);
  });

  it('renders no control on Next', async () => {
    await openDiagram();
    jest.mocked(Touchable).mockClear();

    await pressButton('Next');

    expect(Touchable).not.toHaveBeenCalled();
  });

  it('keeps the progress on screen between Finish and the next screen', async () => {
    await resumeBuild({ currentStep: 4 });
    jest.mocked(Touchable).mockClear();

    await pressButton('Finish');

    expect(Touchable.mock.calls.map(([{ label }]) => label)).not.toContain('Return to step 1');
  });

  it.each(['step-swipe', 'zoom-pinch'])('keeps the %s gesture on Next', async (testId) => {
    await openDiagram();
    const { handlers } = getByGestureTestId(testId);

    await pressButton('Next');

    expect(getByGestureTestId(testId).handlers).toBe(handlers);
  });

  it.each(['Notes', 'All steps'])('does not render the diagram on "%s"', async (name) => {
    await openDiagram();
    jest.mocked(StepDiagram).mockClear();

    await pressButton(name);

    expect(StepDiagram).not.toHaveBeenCalled();
  });
});
