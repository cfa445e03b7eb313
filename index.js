import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { createApp } from './src/App';

const App = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => App);
