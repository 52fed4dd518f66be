// First, because it installs globals (URL, fetch, TextDecoder) that later modules use as they load.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createPhoneServices } from './native/phoneServices';
import { releaseServerAddress } from './native/serverAddress';

const services = createPhoneServices(releaseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL));

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
