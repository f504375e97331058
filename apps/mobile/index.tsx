import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
