import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import BrowserFrame from './browser/BrowserFrame';
import { createDevServices } from './createDevServices';

const services = createDevServices();
services.lifecycle.keepSplashVisible();

function DevApp() {
  const app = <App services={services} />;
  return Platform.OS === 'web' ? <BrowserFrame>{app}</BrowserFrame> : app;
}

registerRootComponent(DevApp);
