import { screen } from '@testing-library/react-native';

import { loadGeometry } from '@/repositories/bundledCatalog';
import { MAX_STEP_COUNT } from '@/types/records';
import { getBundledContent } from '@test/bundledContent';
import { createBlueprintContent } from '@test/factories';
import { LARGEST_BLUEPRINT } from '@test/largestBlueprint';
import { pressButton } from '@test/renderApp';
import { getDisplayedStep, openStep, resumeBuild, swipePage } from '@test/stepViewer';

describe('the step list', () => {
  it('opens a step without changing progress', async () => {
    const { repository } = await resumeBuild();

    await openStep(3);

    expect(getDisplayedStep()).toBe(3);
    expect(await repository.load('sessions')).toMatchObject([{ currentStep: 1 }]);
  });

  it.each([
    'Step 1, done, Instruction 1',
    'Step 2, current, Instruction 2',
    'Step 3, Instruction 3',
  ])('has the row "%s"', async (name) => {
    await resumeBuild({ currentStep: 2 });

    await pressButton('All steps');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('has a heading for a stage', async () => {
    const [, secondStage] = loadGeometry(LARGEST_BLUEPRINT.id).stages;
    await resumeBuild(
      {
        blueprintId: LARGEST_BLUEPRINT.id,
        currentStep: secondStage.firstStepIndex,
      },
      getBundledContent(LARGEST_BLUEPRINT.id),
    );

    await pressButton('All steps');

    expect(screen.getByRole('heading', { name: secondStage.name })).toBeOnTheScreen();
  });

  it('opens at the displayed step of 2,000', async () => {
    await resumeBuild({ currentStep: 1500 }, createBlueprintContent({ stepCount: MAX_STEP_COUNT }));

    await pressButton('All steps');

    expect(screen.getByRole('button', { name: /^Step 1500,/ })).toBeSelected();
  });

  it('leads back to the current step', async () => {
    await resumeBuild({ currentStep: 2 });
    await openStep(4);

    await pressButton('All steps');
    await pressButton('Return to step 2');

    expect(getDisplayedStep()).toBe(2);
  });
});

describe('a step beyond the current one', () => {
  it('leads back to the current step', async () => {
    await resumeBuild();
    await openStep(3);

    await pressButton('Return to step 1');

    expect(getDisplayedStep()).toBe(1);
  });

  it('offers neither Next nor Finish', async () => {
    await resumeBuild();

    await openStep(4);

    expect(screen.queryByRole('button', { name: /^(Next|Finish)$/ })).toBeNull();
  });

  it('becomes current after a confirmation, with no skipped step logged', async () => {
    const { repository } = await resumeBuild();
    await openStep(3);

    await pressButton('Continue from here');
    await pressButton('Continue');
    await pressButton('Next');

    expect(await repository.load('stepLogs')).toMatchObject([{ stepIndex: 3 }]);
  });

  it('does not become current on Cancel', async () => {
    const { repository } = await resumeBuild();
    await openStep(3);

    await pressButton('Continue from here');
    await pressButton('Cancel');

    expect(await repository.load('sessions')).toMatchObject([{ currentStep: 1 }]);
  });

  it('only shows the following step on a swipe', async () => {
    const { repository } = await resumeBuild();
    await openStep(3);

    await swipePage(-120);

    expect(getDisplayedStep()).toBe(4);
    expect(await repository.load('sessions')).toMatchObject([{ currentStep: 1 }]);
  });
});
