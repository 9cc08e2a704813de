// The entry of a development build on a phone.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../src/App';
import { deviceServices } from '../../src/services/deviceServices';

// The API runs on the machine that serves this bundle.
const [developmentHost] = Constants.expoConfig.hostUri.split(':');

const services = {
  ...deviceServices,
  defaultServerUrl: `http://${developmentHost}:8000`,
};

registerRootComponent(() => <App services={services} />);
