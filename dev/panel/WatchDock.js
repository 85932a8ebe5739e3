import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../src/components/IconButton/IconButton.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {RADIUS, SPACING} from '../../src/theme/tokens.js';
import {WatchApp} from '../../watch/WatchApp.js';
import {createDeviceStandIn} from '../standIns/device.js';
import {createHapticsStandIn} from '../standIns/haptics.js';
import {useOptions} from './useOptions.js';

const ROUND_SCREEN = {width: 227, height: 227, scale: 2, isRound: true};
const SQUARE_SCREEN = {width: 201, height: 238, scale: 2, isRound: false};

const styles = StyleSheet.create({
    dock: {minWidth: 280, minHeight: 280, alignItems: 'center', justifyContent: 'center', backgroundColor: '#14171A'},
    watchCase: {borderWidth: 9, borderColor: '#3A3F45', borderRadius: 40, overflow: 'hidden'},
    roundCase: {borderRadius: RADIUS.pill},
    closeButton: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});

/** The Wear OS app, on the far end of the stand-in link. It appears when the phone first looks for a watch. */
export const WatchDock = () => {
    const {watch} = useServices();
    const {isFaceShown, isRound, isWristRaised} = useOptions(watch.options).values;
    const [services] = useState(() => ({phone: watch.phone, device: createDeviceStandIn(), haptics: createHapticsStandIn()}));
    const screen = isRound ? ROUND_SCREEN : SQUARE_SCREEN;

    useEffect(() => {
        const unsubscribe = watch.onPair(() => {
            unsubscribe();
            watch.options.set({isFaceShown: true});
        });

        return unsubscribe;
    }, [watch]);

    return isFaceShown ? (
        <View style={styles.dock}>
            <View style={[styles.watchCase, isRound && styles.roundCase]}>
                <View role="region" aria-label="Watch face" style={{width: screen.width, height: screen.height}}>
                    <WatchApp services={services} screen={screen} isActive={isWristRaised} />
                </View>
            </View>
            <IconButton icon="close" label="Hide the watch" onPress={() => watch.options.set({isFaceShown: false})} style={styles.closeButton} />
        </View>
    ) : null;
};
