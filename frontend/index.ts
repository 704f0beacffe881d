import './src/theme/loadFont';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { MissingSettings } from './src/components/shell/MissingSettings';
import { createServices } from './src/services/createServices';
import { connectFirebase } from './src/services/firebase/connect';
import { readSettings } from './src/services/firebase/settings';

const { missing, firebase, region, ...settings } = readSettings();

const root =
  missing.length > 0
    ? createElement(MissingSettings, { names: missing })
    : createElement(App, {
        services: createServices(connectFirebase(firebase, region), settings),
      });

registerRootComponent(() => root);
