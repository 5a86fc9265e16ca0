import { fireEvent, screen } from '@testing-library/react-native';

import { createBlueprintContent } from '@test/factories';
import { flushUpdates, pressButton } from '@test/renderApp';
import { resumeBuild } from '@test/stepViewer';

describe('Finish', () => {
  it('ignores the second tap of a double tap on Next', async () => {
    const { repository } = await resumeBuild({ currentStep: 3 });
    const mainButton = screen.getByRole('button', { name: 'Next' });

    fireEvent.press(mainButton);
    await flushUpdates();
    fireEvent.press(mainButton);
    await flushUpdates();

    expect(await repository.load('history')).toEqual([]);
  });

  it('becomes enabled shortly after it replaces Next', async () => {
    await resumeBuild({ currentStep: 3 });

    await pressButton('Next');

    expect(
      await screen.findByRole('button', { name: 'Finish', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('logs the last step', async () => {
    const { repository } = await resumeBuild({}, createBlueprintContent({ stepCount: 1 }));

    await pressButton('Finish');

    expect(await repository.load('stepLogs')).toMatchObject([{ stepIndex: 1 }]);
  });

  it('writes one history entry on a double tap', async () => {
    const { repository } = await resumeBuild({ currentStep: 4 });
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
    await flushUpdates();

    expect(await repository.load('history')).toHaveLength(1);
  });

  it('can be tried again after a failed write', async () => {
    const { repository } = await resumeBuild({ currentStep: 4 });
    repository.failNextWrite();
    await pressButton('Finish');

    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'You built it!' })).toBeOnTheScreen();
  });
});
