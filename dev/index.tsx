import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/types/dependencies';

import { App } from '../App';
import { phoneDependencies } from '../dependencies';
import { createBrowserDependencies } from './browserDependencies';
import { keepCoveredScreenLayout } from './keepCoveredScreenLayout';
import { createScenarioDependencies } from './scenarios';

const isBrowser = Platform.OS === 'web';
const urlScenarioName = isBrowser ? new URLSearchParams(location.search).get('scenario') : null;
const scenarioName = urlScenarioName ?? process.env.EXPO_PUBLIC_SCENARIO;

const dependencies: AppDependencies = {
  ...phoneDependencies,
  ...(isBrowser ? createBrowserDependencies() : {}),
  ...(scenarioName ? createScenarioDependencies(scenarioName) : {}),
};

if (isBrowser) {
  keepCoveredScreenLayout();
}

registerRootComponent(() => <App dependencies={dependencies} />);
