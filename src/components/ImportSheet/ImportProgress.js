import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {ProgressBar} from '../ProgressBar/ProgressBar.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    labels: {flexDirection: 'row', gap: SPACING.md},
    fileName: {flex: 1},
});

export const ImportProgress = ({fileName, fraction}) => {
    const percent = Math.floor(fraction * 100);

    return (
        <Card isPadded accessible role="progressbar" aria-label="Import progress" aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
            <View style={styles.labels}>
                <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
                    {fileName}
                </Text>
                <Text variant="strong" color="secondAccent">
                    {percent}%
                </Text>
            </View>
            <ProgressBar fraction={fraction} />
        </Card>
    );
};
