import {StatusBar, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useControlLayout} from '../../hooks/useControlLayout.js';
import {computePositionsAfterDrag} from '../../lib/controls/customLayout.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {getSkin} from '../../lib/controls/skins.js';
import {resetCustomPositions, saveCustomPositions} from '../../reducers/controlProfile.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';
import {DraggableControl} from '../DraggableControl/DraggableControl.js';
import {SkinBackground} from '../SkinBackground/SkinBackground.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    screen: {flex: 1, overflow: 'hidden'},
    scrim: {backgroundColor: colors.scrim, opacity: 0.45},
    instructions: {alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md},
    actions: {justifyContent: 'center', marginTop: SPACING.md},
});

/** The Player's controls at full size, to be dragged. Every drop is saved. */
export const CustomLayoutScreen = ({navigation, route}) => {
    const dispatch = useDispatch();
    const {styles} = useAppTheme(createStyles);
    const {layout, profile} = useControlLayout(route.params.system);
    const {orientation} = layout;
    const hasChanges = Object.keys(profile.customPositions[orientation]).length > 0;
    const dropControl = (controlId, offset) => dispatch(saveCustomPositions({orientation, positions: computePositionsAfterDrag(layout, controlId, offset)}));

    return (
        <View style={styles.screen}>
            <StatusBar hidden={orientation === 'landscape'} />
            <SkinBackground layout={layout} skinId={profile.skinId} />
            <View style={[StyleSheet.absoluteFill, styles.scrim]} />
            <View style={[getFrameStyle(layout.pictureRect), styles.instructions]}>
                <Text role="heading" aria-level={1} variant="title" align="center">
                    Drag the buttons
                </Text>
                <Text variant="caption" color="muted" align="center">
                    Turn your device to arrange {orientation === 'portrait' ? 'landscape' : 'portrait'} too.
                </Text>
                <ButtonRow style={styles.actions}>
                    <Button
                        isCompact
                        variant="secondary"
                        icon="restore"
                        label="Reset"
                        disabled={!hasChanges}
                        onPress={() => dispatch(resetCustomPositions(orientation))}
                    />
                    <Button isCompact icon="check" label="Done" onPress={() => navigation.goBack()} />
                </ButtonRow>
            </View>
            {layout.controls.map((control) => (
                <DraggableControl key={control.id} control={control} skin={getSkin(profile.skinId)} onDrop={(offset) => dropControl(control.id, offset)} />
            ))}
        </View>
    );
};
