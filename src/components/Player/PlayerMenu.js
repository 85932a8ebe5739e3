import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {AUTOSAVE_SLOT} from '../../database/saveEntry.js';
import {useGameSaves} from '../../hooks/useGameSaves.js';
import {isFeatureUnlocked} from '../../lib/pro/limits.js';
import {formatTimeAgo} from '../../lib/text/formatTime.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectGame} from '../../reducers/games.js';
import {Button} from '../Button/Button.js';
import {Grid} from '../Grid/Grid.js';
import {IconButton} from '../IconButton/IconButton.js';
import {MenuTile} from '../MenuTile/MenuTile.js';
import {Sheet} from '../Sheet/Sheet.js';

const DESTINATIONS = [
    {label: 'Save state', icon: 'content-save-outline', route: 'SaveStates'},
    {label: 'Load state', icon: 'history', route: 'SaveStates', breaksLink: true},
    {label: 'Cheats', icon: 'auto-fix', route: 'Cheats'},
    {label: 'Controls', icon: 'controller-classic-outline', route: 'Controls'},
    {label: 'Link', icon: 'connection', route: 'Link', feature: 'link'},
    {label: 'Watch', icon: 'watch', route: 'Watch', feature: 'watch'},
    {label: 'AI Play', icon: 'brain', route: 'AiPlay', feature: 'aiPlay', breaksLink: true},
];

export const PlayerMenu = ({gameId, isVisible, isLinked, onResume, onRestart}) => {
    const navigation = useNavigation();
    const isPro = useSelector(selectIsPro);
    const title = useSelector((state) => selectGame(state, gameId).title);
    const autosave = useGameSaves(gameId, isVisible)?.states.find(({slot}) => slot === AUTOSAVE_SLOT);

    return (
        <Sheet
            isVisible={isVisible}
            title={title}
            subtitle={autosave ? `Paused · autosaved ${formatTimeAgo(autosave.createdAt)}` : 'Paused'}
            onClose={onResume}
            headerAction={<IconButton icon="cog-outline" label="Settings" color="muted" onPress={() => navigation.navigate('Settings')} />}
            footer={<Button icon="play" label="Resume" onPress={onResume} />}>
            <Grid columnCount={3} gap={10}>
                {DESTINATIONS.map(({label, icon, route, feature, breaksLink}) => (
                    <MenuTile
                        key={label}
                        label={label}
                        icon={icon}
                        isLocked={!isFeatureUnlocked(feature, isPro)}
                        disabled={breaksLink && isLinked}
                        onPress={() => navigation.navigate(isFeatureUnlocked(feature, isPro) ? route : 'Pro', {gameId})}
                    />
                ))}
                <MenuTile label="Restart" icon="restart" disabled={isLinked} onPress={onRestart} />
                <MenuTile label="Quit" icon="exit-to-app" onPress={() => navigation.popToTop()} />
            </Grid>
        </Sheet>
    );
};
