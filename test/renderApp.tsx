import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import type { AppDependencies } from '@/types/dependencies';
import type { WorkshopChanges } from '@/types/workshop';

import { App } from '../App';
import { createTestDependencies } from './createTestDependencies';

/** Longer than a tab's transition, which ends 48 ms after the tap. */
const FLUSH_DURATION_MS = 50;

// Toasts live in a module-level store, which would carry them into the next test.
afterEach(() => {
  act(() => {
    toast.dismiss();
  });
});

// The preset's components are mocks, whose recorded calls would keep every rendered tree in memory.
afterEach(() => jest.clearAllMocks());

// React captures a stack trace for each element, and Jest raises its depth from 10 to 100 frames.
Error.stackTraceLimit = 10;

/** Timers are fake: they fire only here, and while a `findBy` query or `waitFor` polls. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queued writes finish and their results render, then fires the short timers that those set. */
export async function flushUpdates() {
  await act(async () => {});
  await advanceTimers(FLUSH_DURATION_MS);
}

async function launchApp(dependencies: AppDependencies) {
  render(<App dependencies={dependencies} />);
  await flushUpdates();
}

/** Launches the whole app, with its real navigator, on `data`. */
export async function renderApp(
  data: WorkshopChanges = {},
  overrides: Partial<AppDependencies> = {},
) {
  const dependencies = { ...createTestDependencies(data), ...overrides };
  await launchApp(dependencies);
  return dependencies;
}

/** Force-closes the app, so that it writes nothing while it unmounts, and launches it again. */
export async function relaunchApp(dependencies: AppDependencies) {
  const saveAll = jest.spyOn(dependencies.repository, 'saveAll').mockResolvedValue();
  screen.unmount();
  await flushUpdates();
  saveAll.mockRestore();
  await launchApp(dependencies);
}

export async function pressControl(role: string | RegExp, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** On iOS a tab is a button named "Vault, tab, 2 of 4". */
export async function openTab(name: string) {
  await pressControl(/^(tab|button)$/, new RegExp(`^${name}(, tab|$)`));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
