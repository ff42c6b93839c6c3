import {registerRootComponent} from 'expo';
import {createDeviceServices} from '@services/createDeviceServices';
import App from './src/App';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
