import {Platform} from 'react-native';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {Section} from '../Section/Section.js';
import {SliderRow} from '../SliderRow/SliderRow.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';
import {useSettingBinding} from './useSettingBinding.js';

export const SoundSection = () => {
    const {settings, bindSetting} = useSettingBinding();
    const hasSilentSwitch = Platform.OS !== 'android';

    return (
        <Section title="Sound">
            <ListGroup>
                <SliderRow icon="volume-high" title="Volume" valueLabel={`${settings.volume}%`} min={0} max={100} step={5} {...bindSetting('volume')} />
                {hasSilentSwitch && <SwitchRow icon="bell-off-outline" title="Silent switch mutes games" {...bindSetting('silentSwitchMutes')} />}
            </ListGroup>
        </Section>
    );
};
