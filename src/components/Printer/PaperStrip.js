import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {STRIP_WIDTH} from '../../lib/printer/paper.js';
import {StoredImage} from '../StoredImage/StoredImage.js';

// In printed pixels.
const BORDER = 10;
const TOOTH_WIDTH = 6;
const TOOTH_HEIGHT = 3;
const PAPER_WIDTH = STRIP_WIDTH + 2 * BORDER;

const TORN_EDGE = `l${-TOOTH_WIDTH / 2} ${TOOTH_HEIGHT}l${-TOOTH_WIDTH / 2} ${-TOOTH_HEIGHT}`.repeat(PAPER_WIDTH / TOOTH_WIDTH);

const createStyles = (colors) => ({sheet: {backgroundColor: colors.paper}, tornEdge: {marginTop: -1}});

export const getPaperHeight = (rowCount, width) => ((rowCount + 2 * BORDER + TOOTH_HEIGHT + 1) * width) / PAPER_WIDTH;

/** A print on torn-off paper that is `width` wide. Rows past `maxRowCount` are left out. */
export const PaperStrip = ({printOut, width, maxRowCount = Infinity, label}) => {
    const {colors, styles} = useAppTheme(createStyles);
    const scale = width / PAPER_WIDTH;
    const imageSize = {width: STRIP_WIDTH * scale, height: Math.min(printOut.rowCount, maxRowCount) * scale};

    return (
        <View>
            <View style={[styles.sheet, {padding: BORDER * scale}]}>
                <StoredImage path={printOut.imagePath} label={label} contentFit="cover" contentPosition="top" style={imageSize} />
            </View>
            <Svg aria-hidden width={width} height={(TOOTH_HEIGHT + 1) * scale} viewBox={`0 0 ${PAPER_WIDTH} ${TOOTH_HEIGHT + 1}`} style={styles.tornEdge}>
                <Path d={`M0 0H${PAPER_WIDTH}v1${TORN_EDGE}z`} fill={colors.paper} />
            </Svg>
        </View>
    );
};
