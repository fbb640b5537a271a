import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { DevTools } from './menu/DevTools';

// `require` evaluates one platform's modules only: the phone's crash in a browser when imported.
// A development bundle still contains both, so Mapbox's web peer, mapbox-gl, must be installed.
const { createPlatform } =
  Platform.OS === 'web' ? require('./browser/createPlatform') : require('./phone/createPlatform');

const platform = createPlatform();
const services = createDevServices(platform);

registerRootComponent(() => (
  <App services={services}>
    <DevTools host={platform.host} />
  </App>
));
