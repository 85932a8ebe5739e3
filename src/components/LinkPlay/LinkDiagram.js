import {ActivityIndicator, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {COVER_HEIGHT, COVER_WIDTH} from '../../lib/library/coverArt.js';
import {LINK_STATE} from '../../lib/link/linkSession.js';
import {selectAllGames} from '../../reducers/games.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

// The plugs are under the centres of the two devices, which take 44% of the width each.
const CABLE = {width: 300, height: 52, plugXs: [66, 234], plugWidth: 18, plugHeight: 12};
const WHOLE_CABLE_PATH = 'M66 10 V16 Q66 38 88 38 H212 Q234 38 234 16 V10';
const CUT_CABLE_PATH = 'M66 10 V16 Q66 38 86 38 M234 10 V16 Q234 38 214 38';

const PEER_STATES = [LINK_STATE.CONNECTING, LINK_STATE.LINKED, LINK_STATE.DROPPED];

const createStyles = (colors) => ({
    diagram: {width: '100%', alignSelf: 'center'},
    devices: {flexDirection: 'row', justifyContent: 'space-between'},
    device: {width: '44%', gap: 6, padding: 6, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.card, backgroundColor: colors.surface},
    missingDevice: {borderStyle: 'dashed', backgroundColor: colors.transparent},
    cover: {borderRadius: RADIUS.small},
    fadedCover: {opacity: 0.35},
    missingCover: {aspectRatio: COVER_WIDTH / COVER_HEIGHT, alignItems: 'center', justifyContent: 'center'},
    cable: {aspectRatio: CABLE.width / CABLE.height},
    statusRow: {position: 'absolute', left: 0, right: 0, top: '46%', bottom: 0, alignItems: 'center', justifyContent: 'center'},
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: SPACING.md,
        paddingVertical: 5,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.background,
    },
});

/** This device and the partner's, with the cable between them. `status` is the result of `describeLink`. */
export const LinkDiagram = ({game, deviceName, linkSession: {state, peerName, peerGame}, status, maxWidth}) => {
    const {colors, styles} = useAppTheme(createStyles);
    const libraryCopy = useSelector((rootState) => selectAllGames(rootState).find(({fileHash}) => fileHash === peerGame?.fileHash));
    const hasPeer = PEER_STATES.includes(state);
    const isDropped = state === LINK_STATE.DROPPED;
    const isCableSolid = state === LINK_STATE.LINKED || isDropped;
    const color = colors[status.color];

    return (
        <View style={[styles.diagram, {maxWidth}]}>
            <View style={styles.devices}>
                <View style={styles.device}>
                    <GameCover game={game} style={styles.cover} />
                    <Text variant="label" align="center" numberOfLines={1}>
                        {deviceName}
                    </Text>
                </View>
                <View style={[styles.device, !hasPeer && styles.missingDevice]}>
                    {hasPeer ? (
                        <GameCover game={libraryCopy ?? peerGame} hasBadge={!isDropped} style={[styles.cover, isDropped && styles.fadedCover]} />
                    ) : (
                        <View style={styles.missingCover}>
                            {state === LINK_STATE.SEARCHING ? (
                                <ActivityIndicator aria-hidden size="large" color={color} />
                            ) : (
                                <Icon name="account-plus-outline" size={36} color="muted" />
                            )}
                        </View>
                    )}
                    <Text variant="label" color={hasPeer ? 'text' : 'muted'} align="center" numberOfLines={1}>
                        {hasPeer ? peerName : 'Your partner'}
                    </Text>
                </View>
            </View>
            <View style={styles.cable}>
                <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${CABLE.width} ${CABLE.height}`}>
                    <Path
                        d={isDropped ? CUT_CABLE_PATH : WHOLE_CABLE_PATH}
                        fill="none"
                        stroke={color}
                        strokeWidth={3.5}
                        strokeLinecap="round"
                        strokeDasharray={isCableSolid ? undefined : '0.1 8'}
                    />
                    {CABLE.plugXs.map((x) => (
                        <Rect
                            key={x}
                            x={x - CABLE.plugWidth / 2}
                            y={-CABLE.plugHeight}
                            width={CABLE.plugWidth}
                            height={CABLE.plugHeight * 2}
                            rx={4}
                            fill={color}
                        />
                    ))}
                </Svg>
                <View style={styles.statusRow}>
                    <View style={[styles.status, {borderColor: color}]}>
                        <Icon name={status.icon} size={16} color={status.color} />
                        <Text variant="label" color={status.color}>
                            {status.label}
                        </Text>
                    </View>
                </View>
            </View>
        </View>
    );
};
