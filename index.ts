import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { phoneDependencies } from './dependencies';

registerRootComponent(() => createElement(App, { dependencies: phoneDependencies }));
