import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app/App';
import { createServices } from './services/createServices';
import { createAppStore, startStore } from './store/createAppStore';

const services = createServices({ backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL });
const store = createAppStore(services);

// Background launches (widget, reminder action, workout) run this module without rendering App.
startStore(store, services);

preventAutoHideAsync();
registerRootComponent(() => <App services={services} store={store} />);
