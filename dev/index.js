import {registerRootComponent} from 'expo';
import {App} from '../App.js';
import {createBrowserServices} from './createServices.js';
import {PanelLayout} from './panel/PanelLayout.js';
import {terminateSessionPage} from './standIns/SessionView.js';
import {installBackButton} from './standIns/backButton.js';

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'Phone';
const services = createBrowserServices(deviceName);

/** The browser's console and the tests reach the running app as `window.cartwheel`. */
const exposeRuntime = ({runtime}) => {
    window.cartwheel = {...runtime, terminateSessionPage};
};

const BrowserApp = () => {
    const app = <App services={services} onReady={exposeRuntime} />;

    return parameters.get('panel') === 'off' ? (
        app
    ) : (
        <PanelLayout services={services} deviceName={deviceName}>
            {app}
        </PanelLayout>
    );
};

installBackButton();
registerRootComponent(BrowserApp);
