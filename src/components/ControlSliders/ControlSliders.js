import {useServices} from '../../contexts/ServicesContext.js';
import {PROFILE_RANGES} from '../../lib/controls/profile.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {Section} from '../Section/Section.js';
import {SliderRow} from '../SliderRow/SliderRow.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';

const HAPTIC_LABELS = ['Off', '1 · Light', '2 · Medium', '3 · Strong'];

export const ControlSliders = ({profile, onChange}) => {
    const {haptics} = useServices();

    const changeHaptics = (strength) => {
        onChange({haptics: strength});
        haptics.playPress(strength);
    };

    return (
        <Section title="Feel" footnote="Press the buttons in the preview to try your changes.">
            <ListGroup>
                <SliderRow
                    title="Button size"
                    {...PROFILE_RANGES.buttonScale}
                    value={profile.buttonScale}
                    valueLabel={`${profile.buttonScale}%`}
                    onValueChange={(buttonScale) => onChange({buttonScale})}
                />
                <SliderRow
                    title="Opacity"
                    {...PROFILE_RANGES.opacity}
                    value={profile.opacity}
                    valueLabel={`${profile.opacity}%`}
                    onValueChange={(opacity) => onChange({opacity})}
                />
                <SliderRow
                    title="Haptics"
                    {...PROFILE_RANGES.haptics}
                    value={profile.haptics}
                    valueLabel={HAPTIC_LABELS[profile.haptics]}
                    onValueChange={changeHaptics}
                />
                <SwitchRow
                    title="Four-way D-pad"
                    description="No diagonals. Good for puzzle games."
                    value={profile.fourWayDpad}
                    onValueChange={(fourWayDpad) => onChange({fourWayDpad})}
                />
            </ListGroup>
        </Section>
    );
};
