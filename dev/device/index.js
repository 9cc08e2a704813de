// The entry of a development build on a phone.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { App } from '../../src/App';
import { deviceServices } from '../../src/services/deviceServices';
import { createScriptedPushGateway } from '../standIns/scriptedPushGateway';

// The API runs on the machine that serves this bundle.
const [developmentHost] = Constants.expoConfig.hostUri.split(':');

const pushGateway = createScriptedPushGateway();
registerDevMenuItems([
  { name: 'Push a chat message', callback: () => pushGateway.emitScripted('message'), shouldCollapse: true },
  { name: 'Push an incoming call', callback: () => pushGateway.emitScripted('call'), shouldCollapse: true },
]);

const services = {
  ...deviceServices,
  defaultServerUrl: `http://${developmentHost}:8000`,
  pushGateway,
};

registerRootComponent(() => <App services={services} />);
