import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {createSessionClient} from '../../lib/session/sessionClient.js';
import {selectEffectiveProfile, updateControlProfile} from '../../reducers/controlProfile.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectGame} from '../../reducers/games.js';
import {SPACING} from '../../theme/tokens.js';
import {ControlSliders} from '../ControlSliders/ControlSliders.js';
import {ControlsPreview} from '../ControlsPreview/ControlsPreview.js';
import {GamepadSettings} from '../GamepadSettings/GamepadSettings.js';
import {LayoutPicker} from '../LayoutPicker/LayoutPicker.js';
import {Screen} from '../Screen/Screen.js';
import {SessionPage} from '../SessionPage/SessionPage.js';
import {SkinPicker} from '../SkinPicker/SkinPicker.js';

const PINNED_SLIDERS_MIN_HEIGHT = 780;

const styles = StyleSheet.create({
    fill: {flex: 1},
    row: {flexDirection: 'row'},
    stack: {gap: SPACING.xl},
    topPane: {height: '33%', marginHorizontal: SPACING.edge, marginBottom: SPACING.md},
    sidePane: {flex: 1, gap: SPACING.lg, marginLeft: SPACING.edge, marginTop: SPACING.sm, marginBottom: SPACING.md},
    settings: {paddingHorizontal: SPACING.edge, paddingTop: SPACING.sm},
    // It stays on screen, because a hidden page gets no animation frames and cannot take focus.
    gamepadPage: {position: 'absolute', width: 1, height: 1},
});

export const ControlsScreen = ({navigation, route}) => {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const {height, isLandscape, isWide} = useWindowClass();
    const profile = useSelector(selectEffectiveProfile);
    const isPro = useSelector(selectIsPro);
    const [client] = useState(createSessionClient);
    // With no game open, the preview shows the system that has every button.
    const system = useSelector((state) => selectGame(state, route.params?.gameId)?.system ?? 'gba');
    const hasTwoColumns = isWide && !isLandscape;
    const areSlidersPinned = isLandscape && height >= PINNED_SLIDERS_MIN_HEIGHT;
    const columnStyle = [styles.stack, hasTwoColumns && styles.fill];
    const changeProfile = (changes) => dispatch(updateControlProfile(changes));
    const pickerProps = {profile, isPro, onChange: changeProfile, onLockedPress: () => navigation.navigate('Pro')};
    const sliders = <ControlSliders profile={profile} onChange={changeProfile} />;

    return (
        <Screen title="Controls" isWide isScrollable={false}>
            <View style={[styles.fill, isLandscape && styles.row]}>
                <View style={isLandscape ? [styles.sidePane, {paddingBottom: insets.bottom}] : styles.topPane}>
                    <ControlsPreview system={system} style={styles.fill} />
                    {areSlidersPinned && sliders}
                </View>
                <ScrollView style={styles.fill} contentContainerStyle={{paddingBottom: insets.bottom + SPACING.xl}}>
                    <View style={[styles.settings, styles.stack, hasTwoColumns && styles.row]}>
                        <View style={columnStyle}>
                            <SkinPicker {...pickerProps} />
                            <LayoutPicker {...pickerProps} system={system} onEditPress={() => navigation.navigate('CustomLayout', {system})} />
                        </View>
                        <View style={columnStyle}>
                            {!areSlidersPinned && sliders}
                            <GamepadSettings client={client} gamepadMap={profile.gamepadMap} />
                        </View>
                    </View>
                </ScrollView>
            </View>
            <View aria-hidden style={styles.gamepadPage}>
                <SessionPage client={client} style={styles.fill} />
            </View>
        </Screen>
    );
};
