import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createPhone } from './src/device/index.js';
import { defineLocationTask } from './src/device/location.js';
import { servicesOf } from './src/services/index.js';

const device = createPhone();

// At module scope, because the system also runs this file with no screen, only to deliver fixes.
defineLocationTask(servicesOf(device).takeFixes);

registerRootComponent(() => <App device={device} />);
