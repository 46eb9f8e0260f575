import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './src/services/createServices';

const services = createServices();
services.lifecycle.keepSplashVisible();

registerRootComponent(() => <App services={services} />);
