import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { DependenciesContext } from '@/hooks/useDependencies';
import { useConfirm } from '@/hooks/useConfirm';
import { createTestDependencies } from '@test/createTestDependencies';

import { Button } from '../Button';
import { ConfirmProvider } from '../overlay/ConfirmProvider';
import { OverlayHost } from '../overlay/OverlayHost';
import { Sheet } from '../overlay/Sheet';

function createWrapper(dependencies = createTestDependencies()) {
  return function Wrapper({ children }) {
    return (
      <DependenciesContext value={dependencies}>
        <PortalProvider shouldAddRootHost={false}>
          <ConfirmProvider>
            <OverlayHost>{children}</OverlayHost>
          </ConfirmProvider>
        </PortalProvider>
      </DependenciesContext>
    );
  };
}

describe('an open sheet', () => {
  function renderSheet() {
    const dependencies = createTestDependencies();
    const onClose = jest.fn();
    const createTree = (isOpen) => (
      <>
        <Button label="Covered" />
        <Sheet title="Options" isOpen={isOpen} onClose={onClose} />
      </>
    );
    render(createTree(false), { wrapper: createWrapper(dependencies) });
    screen.rerender(createTree(true));
    return { ...dependencies, onClose };
  }

  it('hides the screen behind it from a screen reader', () => {
    renderSheet();

    expect(screen.queryByRole('button', { name: 'Covered' })).toBeNull();
  });

  it("moves the screen reader's focus to its title", () => {
    const { focusScreenReader } = renderSheet();

    fireEvent(screen.getByRole('heading', { name: 'Options' }), 'layout');

    expect(focusScreenReader).toHaveBeenCalledTimes(1);
  });

  it('closes on hardware Back', () => {
    const { interceptHardwareBack, onClose } = renderSheet();

    const [pressHardwareBack] = interceptHardwareBack.mock.lastCall;
    pressHardwareBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a confirmation', () => {
  const OPTIONS = { title: 'Delete it?', message: 'It will be gone.', confirmLabel: 'Delete' };

  function renderConfirm() {
    const { result } = renderHook(useConfirm, { wrapper: createWrapper() });
    return function requestConfirmation() {
      let answer;
      act(() => {
        answer = result.current(OPTIONS);
      });
      return answer;
    };
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s to %s', async (name, expected) => {
    const requestConfirmation = renderConfirm();
    const answer = requestConfirmation();

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(answer).resolves.toBe(expected);
  });

  it('is declined when another one replaces it', async () => {
    const requestConfirmation = renderConfirm();
    const firstAnswer = requestConfirmation();

    requestConfirmation();

    await expect(firstAnswer).resolves.toBe(false);
  });
});
