import {registerRootComponent} from 'expo';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {createDevice} from '../platform/device.js';
import {createHaptics} from '../platform/haptics.js';
import {createWearPhone, isScreenRound} from '../platform/wearMessages.js';
import {useAppStateChange} from '../src/hooks/useAppStateChange.js';
import {WatchApp} from './WatchApp.js';

const services = {phone: createWearPhone(), device: createDevice(), haptics: createHaptics()};
const isRound = isScreenRound();

const WearApp = () => {
    const {width, height, scale} = useWindowDimensions();
    const [isActive, setIsActive] = useState(true);

    useAppStateChange(setIsActive);

    return <WatchApp services={services} screen={{width, height, scale, isRound}} isActive={isActive} />;
};

registerRootComponent(WearApp);
