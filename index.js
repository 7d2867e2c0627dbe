import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';
import appConfig from './app.json';
import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';

// The library requires a handler. Pressing a reminder only opens the app.
notifee.onBackgroundEvent(async () => {});

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
