import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';

registerRootComponent(() => <App services={deviceServices} />);
