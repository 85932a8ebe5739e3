import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useReturnToGame} from '../../hooks/useReturnToGame.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {decodeCheats} from '../../lib/cheats/decodeCheats.js';
import {usesCheatButton} from '../../lib/cheats/describeCheat.js';
import {describeSystemFormats} from '../../lib/cheats/formats.js';
import {updateCheat} from '../../reducers/cheatChanges.js';
import {selectGameCheats} from '../../reducers/cheats.js';
import {selectGame} from '../../reducers/games.js';
import {selectIsGameLoaded, selectSession} from '../../reducers/session.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {CheatCard} from '../CheatCard/CheatCard.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {Grid} from '../Grid/Grid.js';
import {Screen} from '../Screen/Screen.js';
import {Section} from '../Section/Section.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

export const CheatsScreen = ({navigation, route}) => {
    const {gameId} = route.params;
    const dispatch = useDispatch();
    const {session} = useServices();
    const returnToGame = useReturnToGame(gameId);
    const {isWide, isTablet} = useWindowClass();
    const {title, system} = useSelector((state) => selectGame(state, gameId));
    const cheats = useSelector((state) => selectGameCheats(state, gameId));
    const isGameLoaded = useSelector((state) => selectIsGameLoaded(state, gameId));
    const {isLinked} = useSelector(selectSession);
    const decodedCheats = useMemo(() => decodeCheats(system, cheats), [system, cheats]);
    const enabledCount = cheats.filter(({enabled}) => enabled).length;
    const hasButtonCheat = cheats.some(({enabled}, index) => enabled && usesCheatButton(decodedCheats[index].operations));

    const openEditor = (cheatId) => navigation.navigate('CheatEditor', {gameId, cheatId});

    const toggleCheat = ({id, enabled}) =>
        runAndReportFailure("That change couldn't be saved", () => dispatch(updateCheat({gameId, id, changes: {enabled: !enabled}})).unwrap());

    const pressCheatButton = () => {
        session.send('pressCheatButton');
        returnToGame();
    };

    const addButton = <Button icon="plus" label="Add cheat" isCompact={isWide && cheats.length > 0} onPress={() => openEditor()} />;

    if (cheats.length === 0) {
        return (
            <Screen title="Cheats" subtitle={title} isWide>
                <EmptyState
                    icon="auto-fix"
                    title="No cheats yet"
                    message={`Paste a ${describeSystemFormats(system)} code. Cartwheel keeps a copy of your save first.`}>
                    {addButton}
                </EmptyState>
            </Screen>
        );
    }

    return (
        <Screen title="Cheats" subtitle={title} isWide actions={isWide && addButton} footer={!isWide && addButton}>
            {isLinked && <Banner icon="link-variant" title="You're linked to another player" message="Changes to cheats take effect when the link ends." />}
            {isGameLoaded && !isLinked && hasButtonCheat && (
                <Banner
                    icon="gesture-tap-button"
                    title="Cheat button"
                    message="Sets off the cheats that wait for it, and returns to the game."
                    action={{label: 'Press', onPress: pressCheatButton}}
                />
            )}
            <Section
                title={`${enabledCount} of ${cheats.length} on`}
                footnote="If a cheat spoils your progress, look in Save history for the copy from before your first cheat.">
                <Grid columnCount={isWide && isTablet ? 2 : 1}>
                    {cheats.map((cheat, index) => (
                        <CheatCard
                            key={cheat.id}
                            cheat={cheat}
                            decoded={decodedCheats[index]}
                            onEdit={() => openEditor(cheat.id)}
                            onToggle={() => toggleCheat(cheat)}
                        />
                    ))}
                </Grid>
            </Section>
        </Screen>
    );
};
