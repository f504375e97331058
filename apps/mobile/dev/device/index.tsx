import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import type { Services } from '../../src/services/types';
import { requestTestCredential } from './credentialRequest';
import { TestLoginDialog } from './TestLoginDialog';

const nativeServices = createNativeServices();
const services: Services = {
  ...nativeServices,
  signInProviders: {
    ...nativeServices.signInProviders,
    requestCredential: requestTestCredential,
    endSession: () => Promise.resolve(),
  },
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <TestLoginDialog />
  </>
));
