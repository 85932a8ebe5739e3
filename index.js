import {registerRootComponent} from 'expo';
import {hide as hideSplashScreen, preventAutoHideAsync} from 'expo-splash-screen';
import {App} from './App.js';
import {createPhoneServices} from './platform/createServices.js';

const services = createPhoneServices();

const PhoneApp = () => <App services={services} onReady={hideSplashScreen} />;

preventAutoHideAsync();
registerRootComponent(PhoneApp);
