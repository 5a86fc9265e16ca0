import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies every listener of React Native's `AppState` mock that is still subscribed. */
export async function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => {
    subscribedCalls.forEach(([, listener]) => listener(appState));
  });
}
