import {useAppTheme} from '../../hooks/useAppTheme.js';
import {FORMAT_LABELS, getFormatSystems} from '../../lib/cheats/formats.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Grid} from '../Grid/Grid.js';
import {Section} from '../Section/Section.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    option: {flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm},
    selected: {backgroundColor: colors.raised},
});

export const FormatPicker = ({value, onChange}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Section title="Format">
            <Grid role="radiogroup" aria-label="Format" columnCount={2} largeTextColumnCount={1} gap={SPACING.sm}>
                {Object.entries(FORMAT_LABELS).map(([format, label]) => (
                    <Card
                        key={format}
                        role="radio"
                        aria-checked={format === value}
                        isSelected={format === value}
                        onPress={() => onChange(format)}
                        style={[styles.option, format === value && styles.selected]}>
                        <Text variant="strong" color={format === value ? 'accent' : 'text'}>
                            {label}
                        </Text>
                        <Text variant="caption" color="muted">
                            {getFormatSystems(format).join(' · ').toUpperCase()}
                        </Text>
                    </Card>
                ))}
            </Grid>
        </Section>
    );
};
