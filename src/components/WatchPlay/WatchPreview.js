import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {SCREEN_SIZES} from '../../interfaces/core.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {StreamedPicture} from './StreamedPicture.js';

const createStyles = (colors) => ({
    watch: {alignSelf: 'center', alignItems: 'center'},
    strap: {width: '56%', height: SPACING.lg, backgroundColor: colors.raised},
    topStrap: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
    bottomStrap: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
    crown: {position: 'absolute', top: '28%', right: -7, width: 12, height: '15%', borderRadius: 4, backgroundColor: colors.line},
    screen: {
        width: '100%',
        aspectRatio: 1.04,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACING.md,
        borderWidth: 6,
        borderColor: colors.line,
        borderRadius: 40,
        backgroundColor: colors.scrim,
    },
    picture: {width: '100%', borderRadius: RADIUS.small},
});

const LivePicture = ({system}) => {
    const {styles} = useAppTheme(createStyles);
    const {session} = useServices();
    const [png, setPng] = useState(null);
    const {width, height} = SCREEN_SIZES[system];

    useSessionEvent('watchFrame', (frame) => frame.png && setPng(frame.png));

    // A still picture is not sent again, so the first one is fetched.
    useEffect(() => {
        session.call('getWatchPicture').then(setPng, () => setPng(null));
    }, [session]);

    return png && <StreamedPicture png={png} label="What your watch shows" style={[styles.picture, {aspectRatio: width / height}]} />;
};

/** A drawn watch that shows the stream while `isLive`, and otherwise the icon of `description`. */
export const WatchPreview = ({system, width, isLive, description: {icon, color}}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={[styles.watch, {width}]}>
            <View style={[styles.strap, styles.topStrap]} />
            <View style={styles.crown} />
            <View style={styles.screen}>{isLive ? <LivePicture system={system} /> : <Icon name={icon} size={width * 0.3} color={color} />}</View>
            <View style={[styles.strap, styles.bottomStrap]} />
        </View>
    );
};
