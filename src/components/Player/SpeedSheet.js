import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MAX_AUDIBLE_SPEED, MAX_SPEED} from '../../session/speeds.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Grid} from '../Grid/Grid.js';
import {Sheet} from '../Sheet/Sheet.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const SPEEDS = Array.from({length: MAX_SPEED}, (_, index) => index + 1);

const createStyles = (colors) => ({
    option: {minHeight: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card, backgroundColor: colors.raised},
    selected: {backgroundColor: colors.accent},
});

export const SpeedSheet = ({isVisible, speed, onSelect, onClose}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Sheet isVisible={isVisible} title="Speed" subtitle={`Sound is off above ${MAX_AUDIBLE_SPEED}×`} onClose={onClose}>
            <Grid role="radiogroup" aria-label="Speed" columnCount={5} gap={SPACING.sm}>
                {SPEEDS.map((option) => (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-checked={option === speed}
                        onPress={() => onSelect(option)}
                        style={[styles.option, option === speed && styles.selected]}>
                        <Text variant="strong" color={option === speed ? 'onAccent' : 'text'}>
                            {option}×
                        </Text>
                    </Touchable>
                ))}
            </Grid>
        </Sheet>
    );
};
