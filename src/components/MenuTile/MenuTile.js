import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useHasLargeText} from '../../hooks/useHasLargeText.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {ProBadge} from '../ProBadge/ProBadge.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

// Below this window height, three rows of upright tiles do not fit in a sheet.
const UPRIGHT_TILE_MIN_WINDOW_HEIGHT = 380;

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
    flatTile: {minHeight: MIN_TOUCH_SIZE + SPACING.xs, flexDirection: 'row', justifyContent: 'flex-start', gap: SPACING.sm, paddingLeft: SPACING.md},
    tallTile: {minHeight: 112, gap: SPACING.sm},
    badge: {position: 'absolute', top: SPACING.xs, right: SPACING.sm},
});

export const MenuTile = ({icon, label, isLocked = false, ...touchableProps}) => {
    const {styles} = useAppTheme(createStyles);
    const {height, isTablet, isShort} = useWindowClass();
    const hasLargeText = useHasLargeText();
    const isFlat = height < UPRIGHT_TILE_MIN_WINDOW_HEIGHT && !hasLargeText;

    return (
        <Touchable
            aria-label={isLocked ? `${label}, unlock with Pro` : label}
            style={[styles.tile, isShort && styles.shortTile, isFlat && styles.flatTile, isTablet && styles.tallTile]}
            {...touchableProps}>
            <Icon name={icon} size={isTablet ? 32 : 26} color="secondAccent" />
            <Text variant="label" align="center">
                {label}
            </Text>
            {isLocked && <ProBadge style={styles.badge} />}
        </Touchable>
    );
};
