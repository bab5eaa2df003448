import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {restoreSession, writeLastUser} from '../../src/services/storedSession';
import {browserDevice, standIns} from './browserDevice';

declare const STAND_IN_SERVER_URL: string;

const {lastServerUrl} = await restoreSession(browserDevice);
if (!lastServerUrl) {
  await writeLastUser({serverUrl: STAND_IN_SERVER_URL, userId: ''}, false);
}

// For the browser's console: stopDrifting(); probe.send('T=78;CO2=12.5')
Object.assign(globalThis, {
  probe: standIns.probe,
  stopDrifting: standIns.probe.startDrifting(),
});

createRoot(document.getElementById('app') ?? document.body).render(
  <App device={browserDevice} />,
);
