import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const services = createServices(Constants.expoConfig.extra);

registerRootComponent(() => <App services={services} />);
