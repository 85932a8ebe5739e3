import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useGameSaves} from '../../hooks/useGameSaves.js';
import {useSelectorWhileVisible} from '../../hooks/useSelectorWhileVisible.js';
import {selectGame} from '../../reducers/games.js';
import {pickAndApplyPatch} from '../../reducers/imports.js';
import {CartridgeOverrides} from '../CartridgeOverrides/CartridgeOverrides.js';
import {Columns} from '../Columns/Columns.js';
import {CoverSheet} from '../CoverSheet/CoverSheet.js';
import {DeleteGameDialog} from '../DeleteGameDialog/DeleteGameDialog.js';
import {GameSavesSection} from '../GameSavesSection/GameSavesSection.js';
import {GameSummary} from '../GameSummary/GameSummary.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {PrintsRow} from '../Printer/PrintsRow.js';
import {RenameGameDialog} from '../RenameGameDialog/RenameGameDialog.js';
import {Screen} from '../Screen/Screen.js';
import {Section} from '../Section/Section.js';

const NO_SAVES = {battery: null, states: []};

const GameDetail = ({game, navigation}) => {
    const dispatch = useDispatch();
    const {battery, states} = useGameSaves(game.id, useIsFocused()) ?? NO_SAVES;
    // 'rename', 'cover', 'delete' or null.
    const [openDialog, setOpenDialog] = useState(null);
    const closeDialog = () => setOpenDialog(null);

    return (
        <Screen title="Game details" isWide>
            <Columns
                start={
                    <>
                        <GameSummary game={game} onPlay={() => navigation.navigate('Player', {gameId: game.id})} />
                        <GameSavesSection gameId={game.id} battery={battery} stateCount={states.length} />
                    </>
                }
                end={
                    <>
                        <Section title="Game">
                            <ListGroup>
                                <ListRow icon="pencil-outline" title="Rename" onPress={() => setOpenDialog('rename')} />
                                <ListRow
                                    icon="image-outline"
                                    title="Set cover"
                                    description="From a save state's screenshot"
                                    onPress={() => setOpenDialog('cover')}
                                />
                                <ListRow icon="auto-fix" title="Cheats" onPress={() => navigation.navigate('Cheats', {gameId: game.id})} />
                                {game.system !== 'gba' && <PrintsRow gameId={game.id} />}
                                <ListRow
                                    icon="puzzle-outline"
                                    title="Apply patch"
                                    description="IPS, UPS or BPS. Makes a new game."
                                    trailing={null}
                                    onPress={() => dispatch(pickAndApplyPatch(game.id))}
                                />
                            </ListGroup>
                        </Section>
                        {game.system === 'gba' && <CartridgeOverrides game={game} />}
                        <ListGroup>
                            <ListRow icon="trash-can-outline" title="Delete game" isDestructive trailing={null} onPress={() => setOpenDialog('delete')} />
                        </ListGroup>
                    </>
                }
            />
            <RenameGameDialog game={game} isVisible={openDialog === 'rename'} onClose={closeDialog} />
            <CoverSheet game={game} states={states} isVisible={openDialog === 'cover'} onClose={closeDialog} />
            <DeleteGameDialog game={game} hasBatterySave={battery !== null} isVisible={openDialog === 'delete'} onClose={closeDialog} />
        </Screen>
    );
};

export const GameDetailScreen = ({navigation, route}) => {
    const game = useSelectorWhileVisible((state) => selectGame(state, route.params.gameId), useIsFocused());

    useEffect(() => {
        if (!game) {
            navigation.popToTop();
        }
    }, [game, navigation]);

    return game ? <GameDetail game={game} navigation={navigation} /> : null;
};
