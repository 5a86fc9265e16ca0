import { changeAppState } from '@test/changeAppState';
import { createBlueprintContent } from '@test/factories';
import { openBlueprint } from '@test/openBlueprint';
import { pressButton, pressControl, relaunchApp, renderApp } from '@test/renderApp';

/** Leaves the app on Build Steps, 20 seconds after Start Build. */
async function launchBuild() {
  const dependencies = await renderApp(createBlueprintContent());
  await openBlueprint('Test Crane');
  await pressButton('Start Build');
  dependencies.advanceClock(20);
  return dependencies;
}

it('pauses in the background and adds the time on Build Steps', async () => {
  const { repository } = await launchBuild();

  await changeAppState('background');

  expect(await repository.load('sessions')).toMatchObject([{ state: 'paused', activeSeconds: 20 }]);
});

it('does not pause while the app is only inactive', async () => {
  const { repository } = await launchBuild();

  await changeAppState('inactive');

  expect(await repository.load('sessions')).toMatchObject([{ state: 'in_progress' }]);
});

it('stays paused in the foreground until a tap', async () => {
  const { repository } = await launchBuild();

  await changeAppState('background');
  await changeAppState('active');

  expect(await repository.load('sessions')).toMatchObject([{ state: 'paused', sessionCount: 1 }]);
});

it('resumes and then acts on the first tap in the foreground', async () => {
  const { repository, advanceClock } = await launchBuild();
  await changeAppState('background');
  advanceClock(300);
  await changeAppState('active');

  await pressButton('Next');

  expect(await repository.load('sessions')).toMatchObject([
    { state: 'in_progress', sessionCount: 2, currentStep: 2, activeSeconds: 20 },
  ]);
});

it('pauses in the background and adds no time on the checklist', async () => {
  const { repository, advanceClock } = await launchBuild();
  await pressButton('Parts Checklist');
  advanceClock(300);

  await changeAppState('background');

  expect(await repository.load('sessions')).toMatchObject([{ state: 'paused', activeSeconds: 20 }]);
});

it('pauses a build that a part check resumed, after the checklist is left', async () => {
  const { repository } = await launchBuild();
  await pressButton('Pause');
  await pressButton('Parts Checklist');
  await pressControl('checkbox', /^Part 1,/);
  await pressButton('Go back');

  await changeAppState('background');

  expect(await repository.load('sessions')).toMatchObject([{ state: 'paused', sessionCount: 2 }]);
});

it('pauses at launch after a force-close, and adds no time', async () => {
  const dependencies = await launchBuild();

  await relaunchApp(dependencies);

  expect(await dependencies.repository.load('sessions')).toMatchObject([
    { state: 'paused', activeSeconds: 0 },
  ]);
});
