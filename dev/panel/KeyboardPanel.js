import {Card} from '../../src/components/Card/Card.js';
import {Grid} from '../../src/components/Grid/Grid.js';
import {Section} from '../../src/components/Section/Section.js';
import {Text} from '../../src/components/Text/Text.js';
import {SPACING} from '../../src/theme/tokens.js';

const KEY_LEGEND = {
    'D-pad': 'Arrows',
    'A, B': 'X, Z',
    Start: 'Enter',
    'L, R': 'A, S',
    Select: 'Backspace',
    Rewind: 'hold R',
    Menu: 'M',
    'Fast forward': 'F',
    Back: 'Esc',
};

export const KeyboardPanel = () => (
    <Section title="Keyboard">
        <Card isPadded>
            <Grid columnCount={2} gap={SPACING.xs}>
                {Object.entries(KEY_LEGEND).map(([action, keys]) => (
                    <Text key={action} variant="caption" color="muted">
                        {action} <Text variant="label">{keys}</Text>
                    </Text>
                ))}
            </Grid>
        </Card>
    </Section>
);
