import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createBlueprintContent, createData, createSession } from './factories';
import { flushUpdates, pressButton, renderApp } from './renderApp';

/** Launches the app on a paused session, and opens Build Steps from the resume banner. */
export async function resumeBuild(sessionOverrides = {}, content = createBlueprintContent()) {
  const sessions = [createSession(sessionOverrides)];
  const dependencies = await renderApp(createData(content, { sessions }));
  await pressButton(/^Resume .*unchecked$/);
  return dependencies;
}

/** Jest has no layout engine, and a picture is drawn only once its size is known. */
export async function layOutPicture(element = screen.getByTestId('step-picture')) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 288, height: 240 } } });
  await flushUpdates();
}

export function getDisplayedStep(): number {
  const heading = screen.getByRole('heading', { name: /^Step \d+ of \d+$/ });
  return Number(heading.props.children.split(' ')[1]);
}

export async function openStep(stepIndex: number) {
  await pressButton('All steps');
  await pressButton(new RegExp(`^Step ${stepIndex},`));
}

/** Runs a gesture that starts with `startEvent`, changes to `event` and is released. */
export async function performGesture(testId: string, event: object, startEvent: object = {}) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]);
  });
}

export async function swipePage(translationX: number) {
  await performGesture('step-swipe', { translationX });
}
