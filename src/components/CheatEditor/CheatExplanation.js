import {useState} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {describeOperations} from '../../lib/cheats/describeCheat.js';
import {FORMAT_LABELS} from '../../lib/cheats/formats.js';
import {formatCount} from '../../lib/text/formatNumber.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {Card} from '../Card/Card.js';
import {Icon} from '../Icon/Icon.js';
import {Section} from '../Section/Section.js';
import {Text} from '../Text/Text.js';

const COLLAPSED_STEP_COUNT = 6;
const MAX_INDENT_DEPTH = 3;

const createStyles = (colors) => ({
    hint: {padding: SPACING.lg, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.line, borderRadius: RADIUS.card},
    row: {flexDirection: 'row', gap: SPACING.sm},
    rowText: {flex: 1},
});

const ExplanationRow = ({icon, iconColor = 'muted', depth = 0, style, ...textProps}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={[styles.row, {marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.xl}, style]}>
            <Icon name={icon} size={20} color={iconColor} />
            <Text style={styles.rowText} {...textProps} />
        </View>
    );
};

const StepCard = ({decoded: {operations, detectedFormat, isEncrypted}, lineCount}) => {
    const [isExpanded, setIsExpanded] = useState(false);
    const steps = describeOperations(operations);
    const shownSteps = isExpanded ? steps : steps.slice(0, COLLAPSED_STEP_COUNT);

    return (
        <Card isPadded>
            <ExplanationRow icon="check-circle" iconColor="secondAccent" variant="strong" color="secondAccent">
                {`${isEncrypted ? 'Encrypted ' : ''}${FORMAT_LABELS[detectedFormat]}, ${formatCount(lineCount, 'line')}`}
            </ExplanationRow>
            {steps.length === 0 && <ExplanationRow icon="circle-small">Changes nothing</ExplanationRow>}
            {shownSteps.map(({text, depth}, index) => (
                <ExplanationRow key={index} icon={depth > 0 ? 'subdirectory-arrow-right' : 'circle-small'} depth={depth}>
                    {text}
                </ExplanationRow>
            ))}
            {shownSteps.length < steps.length && (
                <Button variant="plain" isCompact label={`Show all ${steps.length} steps`} onPress={() => setIsExpanded(true)} />
            )}
        </Card>
    );
};

/** Says in plain words what the code in `validation` (from `validateCheatCode`) will do. */
export const CheatExplanation = ({validation: {decoded, lines, warningMessage}}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Section title="What it does">
            {!decoded && (
                <ExplanationRow icon="auto-fix" color="muted" style={styles.hint}>
                    Once the code is complete, you'll see here what it changes.
                </ExplanationRow>
            )}
            {warningMessage && <Banner tone="warning" title="Check this code" message={warningMessage} />}
            {decoded?.isRunnable && <StepCard decoded={decoded} lineCount={lines.length} />}
        </Section>
    );
};
