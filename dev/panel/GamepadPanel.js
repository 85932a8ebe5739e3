import {Button} from '../../src/components/Button/Button.js';
import {Grid} from '../../src/components/Grid/Grid.js';
import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {Section} from '../../src/components/Section/Section.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {getInputLabel} from '../../src/lib/controls/gamepad/labels.js';
import {STANDARD_BUTTON_COUNT} from '../standIns/gamepad.js';
import {useOptions} from './useOptions.js';

const BUTTON_LABELS = Array.from({length: STANDARD_BUTTON_COUNT}, (_, index) => getInputLabel(`button${index}`, {id: '', isStandard: true}));

// The page polls once a display frame, and would miss a click that is shorter than that.
const RELEASE_DELAY_MS = 80;

export const GamepadPanel = () => {
    const {options} = useServices().gamepad;
    const {values, bindOption} = useOptions(options);

    return (
        <Section title="Simulated gamepad">
            <ListGroup>
                <SwitchRow title="Pad switched on" {...bindOption('isConnected')} />
            </ListGroup>
            {values.isConnected && (
                <Grid columnCount={2}>
                    {BUTTON_LABELS.map((label, index) => (
                        <Button
                            key={label}
                            isCompact
                            variant="secondary"
                            label={label}
                            delayPressIn={0}
                            onPressIn={() => options.set({heldButtons: [index]})}
                            onPressOut={() => setTimeout(() => options.set({heldButtons: []}), RELEASE_DELAY_MS)}
                        />
                    ))}
                </Grid>
            )}
        </Section>
    );
};
