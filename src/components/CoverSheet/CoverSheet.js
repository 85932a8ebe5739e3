import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {AUTOSAVE_SLOT} from '../../database/saveEntry.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {setGameCover} from '../../reducers/gameDetails.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {CaptionedTitle} from '../CaptionedTitle/CaptionedTitle.js';
import {Card} from '../Card/Card.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Grid} from '../Grid/Grid.js';
import {Sheet} from '../Sheet/Sheet.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

const styles = StyleSheet.create({
    card: {flexGrow: 1},
    texts: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
});

const AUTOMATIC_CHOICE = {title: 'Automatic', description: 'Follows your play', screenshotPath: null};

const createStateChoice = ({slot, createdAt, screenshotPath}) => ({
    title: slot === AUTOSAVE_SLOT ? 'Autosave' : `Slot ${slot}`,
    description: formatDateTime(createdAt),
    screenshotPath,
});

export const CoverSheet = ({game, states, isVisible, onClose}) => {
    const dispatch = useDispatch();
    const choices = [AUTOMATIC_CHOICE, ...[...states].sort((first, second) => first.slot - second.slot).map(createStateChoice)];

    const chooseCover = (screenshotPath) => {
        runAndReportFailure("Couldn't change the cover", () => dispatch(setGameCover(game.id, screenshotPath)));
        onClose();
    };

    return (
        <Sheet isVisible={isVisible} onClose={onClose} title="Choose a cover" subtitle="A cover stays even if you delete its save state.">
            <Grid columnCount={2}>
                {choices.map(({title, description, screenshotPath}) => (
                    <Card key={title} isSelected={screenshotPath === game.coverPath} onPress={() => chooseCover(screenshotPath)} style={styles.card}>
                        <GameCover game={{...game, coverPath: screenshotPath}} hasBadge={false} />
                        <CaptionedTitle title={title} caption={description} style={styles.texts} />
                    </Card>
                ))}
            </Grid>
            {states.length === 0 && <Banner title="No screenshots yet" message="Save a state while you play, and its screenshot appears here." />}
        </Sheet>
    );
};
