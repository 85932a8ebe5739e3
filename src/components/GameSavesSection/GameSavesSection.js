import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {useSaveExport} from '../../hooks/useSaveExport.js';
import {formatCount} from '../../lib/text/formatNumber.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {pickAndImportSave} from '../../reducers/imports.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';

export const GameSavesSection = ({gameId, battery, stateCount}) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const exportSave = useSaveExport(gameId);

    return (
        <Section title="Saves">
            <ListGroup>
                <ListRow
                    icon="content-save-outline"
                    title="Save states"
                    description={stateCount > 0 ? formatCount(stateCount, 'state') : 'None yet'}
                    onPress={() => navigation.navigate('SaveStates', {gameId})}
                />
                <ListRow
                    icon="history"
                    title="Save history"
                    description="Go back to an earlier save"
                    onPress={() => navigation.navigate('SaveHistory', {gameId})}
                />
                <ListRow
                    icon="tray-arrow-down"
                    title="Import save"
                    description="A .sav or .srm from another emulator"
                    trailing={null}
                    onPress={() => dispatch(pickAndImportSave(gameId))}
                />
                <ListRow
                    icon="tray-arrow-up"
                    title="Export save"
                    description={battery ? `A plain .sav · ${formatDateTime(battery.updatedAt)}` : 'Save inside the game first'}
                    trailing={null}
                    disabled={!battery}
                    onPress={exportSave}
                />
            </ListGroup>
        </Section>
    );
};
