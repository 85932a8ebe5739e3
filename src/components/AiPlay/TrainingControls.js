import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {AGENT_STATUS, selectAiPlay, setTrainingFast, startAgent} from '../../reducers/aiPlay.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ChoiceChips} from '../ChoiceChips/ChoiceChips.js';
import {showToast} from '../Toast/showToast.js';

const SPEED_OPTIONS = [
    {value: false, label: 'Watch 1×'},
    {value: true, label: 'Train fast'},
];

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
    button: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});

export const TrainingControls = ({isPlaying, status}) => {
    const dispatch = useDispatch();
    const {session} = useServices();
    const isFast = useSelector((state) => selectAiPlay(state).isFast);

    const startPlaying = () => dispatch(startAgent()).catch(() => showToast({tone: 'error', title: "The AI couldn't start", message: 'Try again.'}));

    return (
        <View style={styles.row}>
            <ChoiceChips label="Speed" options={SPEED_OPTIONS} value={isFast} onChange={(value) => dispatch(setTrainingFast(value))} />
            <Button
                icon={isPlaying ? 'stop' : 'play'}
                label={isPlaying ? 'Stop' : 'Start'}
                isBusy={status === AGENT_STATUS.LOADING}
                disabled={status === AGENT_STATUS.FAILED}
                onPress={isPlaying ? () => session.send('stopAgent') : startPlaying}
                style={styles.button}
            />
        </View>
    );
};
