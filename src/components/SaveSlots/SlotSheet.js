import {StyleSheet} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {RADIUS} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {Grid} from '../Grid/Grid.js';
import {MenuTile} from '../MenuTile/MenuTile.js';
import {Screenshot} from '../Screenshot/Screenshot.js';
import {Sheet} from '../Sheet/Sheet.js';

const SCREENSHOT_HEIGHT_SHARE = 0.3;
const MAX_SCREENSHOT_HEIGHT = 210;

const styles = StyleSheet.create({screenshot: {alignSelf: 'center', borderRadius: RADIUS.card}});

/** Load stands apart from Overwrite and Delete, so that a slip of the thumb cannot swap them. */
export const SlotSheet = ({isVisible, system, saveState, isWritable, canOverwrite, canLoad, onAction, onClose}) => {
    const {height} = useWindowClass();

    return (
        <Sheet
            isVisible={isVisible}
            title={`Slot ${saveState.slot}`}
            subtitle={formatDateTime(saveState.createdAt)}
            onClose={onClose}
            footer={<Button icon="play" label="Load" disabled={!canLoad} onPress={() => onAction('load')} />}>
            <Screenshot
                system={system}
                path={saveState.screenshotPath}
                style={[styles.screenshot, {height: Math.min(height * SCREENSHOT_HEIGHT_SHARE, MAX_SCREENSHOT_HEIGHT)}]}
            />
            {saveState.isConflict && (
                <Banner icon="cloud-sync-outline" title="Kept from a sync conflict" message="Two devices changed the same slot. This is the older copy." />
            )}
            {!isWritable && <Banner icon="lock-outline" tone="warning" title="Read-only without Pro" message="You can still load and export it." />}
            <Grid columnCount={3} gap={10}>
                <MenuTile label="Overwrite" icon="content-save-outline" disabled={!isWritable || !canOverwrite} onPress={() => onAction('overwrite')} />
                <MenuTile label="Export" icon="export-variant" onPress={() => onAction('export')} />
                <MenuTile label="Delete" icon="trash-can-outline" disabled={!isWritable} onPress={() => onAction('delete')} />
            </Grid>
        </Sheet>
    );
};
