import {View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    labels: {flexDirection: 'row', gap: SPACING.md},
    fileName: {flex: 1},
    track: {height: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.line},
    fill: {height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent},
});

export const ImportProgress = ({fileName, fraction}) => {
    const {styles} = useAppTheme(createStyles);
    const percent = Math.floor(fraction * 100);

    return (
        <Card isPadded accessible role="progressbar" aria-label="Import progress" aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
            <View style={styles.labels}>
                <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
                    {fileName}
                </Text>
                <Text variant="strong" color="accent">
                    {percent}%
                </Text>
            </View>
            <View style={styles.track}>
                <View style={[styles.fill, {width: `${percent}%`}]} />
            </View>
        </Card>
    );
};
