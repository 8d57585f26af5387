import 'expo-sqlite/localStorage/install';

import { createElement } from 'react';

import { startApp } from '@/startApp';

import { createDevFakes } from './fakes/createDevFakes';
import { loadDevServices } from './loadDevServices';
import { DevPanel } from './panel/DevPanel';

const fakes = createDevFakes(localStorage);
globalThis.devFakes = fakes;

startApp(
  async () => (globalThis.devServices = await loadDevServices(fakes)),
  () => createElement(DevPanel, { fakes }),
);
