import { registerRootComponent } from 'expo';

import { App } from './App';
import { requestGoogleIdToken } from './services/googleSignIn';
import { nativeServices } from './services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services = { ...nativeServices, apiUrl, requestIdToken: requestGoogleIdToken };

registerRootComponent(() => <App services={services} />);
