import 'expo';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { createPhoneServices } from '../../native/phoneServices';
import { DEFAULT_SERVER_PORT } from '../addresses';
import { createBilling } from '../billing';

const serverUrl =
  process.env.EXPO_PUBLIC_DEV_SERVER_URL || `http://localhost:${DEFAULT_SERVER_PORT}`;
const phone = createPhoneServices(serverUrl);
const services = { ...phone, billing: createBilling({ storage: phone.storage }) };

AppRegistry.registerComponent(name, () => () => <App services={services} />);
