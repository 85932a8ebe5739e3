import {useState} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {STRIP_WIDTH} from '../../lib/printer/paper.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Text} from '../Text/Text.js';
import {PaperStrip} from './PaperStrip.js';

const PAPER_WIDTH_FRACTION = 0.8;

const createStyles = (colors) => ({
    preview: {aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.raised},
    paper: {position: 'absolute', top: '9%', left: '10%'},
    caption: {padding: SPACING.md},
});

/** A long strip runs off the bottom of its card. */
export const PrintCard = ({printOut, onPress}) => {
    const {styles} = useAppTheme(createStyles);
    const [cardWidth, setCardWidth] = useState(0);
    const dateText = formatDateTime(printOut.createdAt);
    const photosText = printOut.savedToPhotos ? 'In Photos' : 'Not in Photos';

    return (
        <Card aria-label={`Print, ${dateText}, ${photosText}`} onPress={onPress}>
            <View style={styles.preview} onLayout={({nativeEvent}) => setCardWidth(nativeEvent.layout.width)}>
                <View style={styles.paper}>
                    <PaperStrip printOut={printOut} width={Math.round(cardWidth * PAPER_WIDTH_FRACTION)} maxRowCount={STRIP_WIDTH / PAPER_WIDTH_FRACTION} />
                </View>
            </View>
            <View style={styles.caption}>
                <Text variant="strong">{dateText}</Text>
                <Text variant="caption" color={printOut.savedToPhotos ? 'secondAccent' : 'muted'}>
                    {photosText}
                </Text>
            </View>
        </Card>
    );
};
