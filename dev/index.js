import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../App';
import { requestTestIdToken, TestLoginChooser } from './TestLoginChooser';
import { nativeServices } from '../services/nativeServices';

// The phone reaches the API at the address from which it loaded this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const services = {
  ...nativeServices,
  apiUrl: `http://${hostname}:8080`,
  requestIdToken: requestTestIdToken,
};

registerRootComponent(() => (
  <App services={services}>
    <TestLoginChooser />
  </App>
));
