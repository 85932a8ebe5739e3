import {useNavigation} from '@react-navigation/native';
import {AUTOSAVE_SECONDS_RANGE, REWIND_SECONDS_RANGE} from '../../lib/settings/defaults.js';
import {formatSeconds} from '../../lib/text/formatTime.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';
import {SliderRow} from '../SliderRow/SliderRow.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';
import {useSettingBinding} from './useSettingBinding.js';

export const PlaySection = () => {
    const navigation = useNavigation();
    const {settings, bindSetting} = useSettingBinding();

    return (
        <Section title="Play">
            <ListGroup>
                <ListRow
                    icon="controller-classic-outline"
                    title="Controls"
                    description="Skins, layouts and gamepads"
                    onPress={() => navigation.navigate('Controls')}
                />
                <SliderRow
                    icon="content-save-outline"
                    title="Autosave interval"
                    valueLabel={formatSeconds(settings.autosaveSeconds)}
                    step={30}
                    {...AUTOSAVE_SECONDS_RANGE}
                    {...bindSetting('autosaveSeconds')}
                />
                <SliderRow
                    icon="rewind-outline"
                    title="Rewind length"
                    valueLabel={formatSeconds(settings.rewindSeconds)}
                    step={5}
                    {...REWIND_SECONDS_RANGE}
                    {...bindSetting('rewindSeconds')}
                />
                <SwitchRow
                    icon="speedometer"
                    title="Performance mode"
                    description="For older phones: draws half the frames, with no picture effects, and rewinds in bigger steps"
                    {...bindSetting('performanceMode')}
                />
            </ListGroup>
        </Section>
    );
};
