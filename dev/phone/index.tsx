import 'expo';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { createPhoneServices } from '../../native/phoneServices';
import { createBilling } from './billing';

const phone = createPhoneServices(
  process.env.EXPO_PUBLIC_DEV_SERVER_URL || 'http://localhost:8401',
);
const services = { ...phone, billing: createBilling(phone.storage) };

AppRegistry.registerComponent(name, () => () => <App services={services} />);
