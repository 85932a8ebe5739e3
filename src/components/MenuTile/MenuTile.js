import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {ProBadge} from '../ProBadge/ProBadge.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    tile: {
        flexGrow: 1,
        minHeight: 74,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        padding: SPACING.xs,
        borderRadius: RADIUS.card,
        backgroundColor: colors.raised,
    },
    shortTile: {minHeight: 62},
    tallTile: {minHeight: 112, gap: SPACING.sm},
    badge: {position: 'absolute', top: 6, right: SPACING.sm},
});

export const MenuTile = ({icon, label, isLocked = false, ...touchableProps}) => {
    const {styles} = useAppTheme(createStyles);
    const {isTablet, isLandscape} = useWindowClass();

    return (
        <Touchable
            aria-label={isLocked ? `${label}, unlock with Pro` : label}
            style={[styles.tile, isLandscape && styles.shortTile, isTablet && styles.tallTile]}
            {...touchableProps}>
            <Icon name={icon} size={isTablet ? 32 : 26} color="secondAccent" />
            <Text variant="label" align="center">
                {label}
            </Text>
            {isLocked && <ProBadge style={styles.badge} />}
        </Touchable>
    );
};
