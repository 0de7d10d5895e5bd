import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './src/App';
import { readSaved } from './src/start/saved';

// A browser's storage answers at once, so the first render can have it. A phone must register its root now.
if (Platform.OS === 'web')
  void readSaved().then((saved) => registerRootComponent(() => <App alreadyRead={saved} />));
else registerRootComponent(App);
