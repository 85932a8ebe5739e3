import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {canStream} from '../../lib/watch/describeWatch.js';
import {startStreaming, stopStreaming} from '../../reducers/watch.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';

const styles = StyleSheet.create({action: {flexGrow: 1, paddingHorizontal: SPACING.md}});

export const StreamActions = ({watch: {status, isStreaming}, onDim}) => {
    const dispatch = useDispatch();

    return isStreaming ? (
        <ButtonRow>
            <Button variant="secondary" label="Stop streaming" onPress={() => dispatch(stopStreaming())} style={styles.action} />
            <Button label="Dim screen" onPress={onDim} style={styles.action} />
        </ButtonRow>
    ) : (
        <Button icon="play" label="Start streaming" disabled={!canStream(status)} onPress={() => dispatch(startStreaming())} />
    );
};
