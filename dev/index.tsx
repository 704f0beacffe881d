import { App } from '@stepwell/frontend/src/App';
import { registerRootComponent } from 'expo';
import { devServices } from './app/services';

const services = devServices();

registerRootComponent(() => <App services={services} />);
