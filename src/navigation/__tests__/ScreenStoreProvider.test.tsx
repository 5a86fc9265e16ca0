import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import { useWorkshop, WorkshopStoreContext } from '@/hooks/useWorkshop';
import { createBlueprintContent, createData } from '@test/factories';

import { ScreenStoreProvider } from '../ScreenStoreProvider';

const Stack = createNativeStackNavigator();

function TitleScreen() {
  return <Text>{useWorkshop((data) => data.blueprints[0]?.title)}</Text>;
}

function renderLayout({ children }) {
  return (
    <ScreenStoreProvider isRecordDeleted={(data) => data.blueprints.length === 0}>
      {children}
    </ScreenStoreProvider>
  );
}

it('keeps rendering a deleted record while its screen is mounted', () => {
  const store = createStore(() => ({ data: createData(createBlueprintContent()) }));
  // The only screen of a stack can't go back, so it stays mounted, as during a native transition.
  render(
    <WorkshopStoreContext value={store}>
      <NavigationContainer onUnhandledAction={jest.fn()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Title" component={TitleScreen} layout={renderLayout} />
        </Stack.Navigator>
      </NavigationContainer>
    </WorkshopStoreContext>,
  );

  act(() => store.setState({ data: createData() }));

  expect(screen.getByText('Test Crane')).toBeOnTheScreen();
});
