import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../App.js';
import { servicesOf } from '../src/services/index.js';
import { Panel } from './panel/Panel.js';
import './panel/panel.css';
import { createBrowserDevice } from './standIns/browser.js';

async function start() {
  // Read at run time, so that one build serves any ports.
  const settings = await (await fetch('/settings.json')).json();
  const { device, controls } = createBrowserDevice(settings);
  controls.deliverTo(servicesOf(device).takeFixes);
  window.standIns = controls;

  registerRootComponent(() => <App device={device} />);
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <Panel controls={controls} settings={settings} />,
  );
}

start();
