import {ListGroup} from '../ListGroup/ListGroup.js';
import {Section} from '../Section/Section.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';
import {PalettePicker} from './PalettePicker.js';
import {useSettingBinding} from './useSettingBinding.js';

export const PictureSection = () => {
    const {settings, bindSetting} = useSettingBinding();

    return (
        <Section title="Picture">
            <ListGroup>
                <PalettePicker {...bindSetting('monochromePalette')} />
                <SwitchRow
                    icon="invert-colors"
                    title="Colour correction"
                    description="Softer colours, as on the original screens"
                    {...bindSetting('colorCorrection')}
                />
                <SwitchRow
                    icon="fit-to-screen-outline"
                    title="Whole-number scaling"
                    description="Every pixel the same size, in a slightly smaller picture"
                    {...bindSetting('integerScaling')}
                />
                <SwitchRow
                    icon="grid"
                    title="LCD grid"
                    description="Fine lines between the pixels"
                    disabled={settings.performanceMode}
                    {...bindSetting('lcdGrid')}
                />
                <SwitchRow
                    icon="blur-linear"
                    title="Frame blending"
                    description="Steadies games that flicker"
                    disabled={settings.performanceMode}
                    {...bindSetting('frameBlending')}
                />
            </ListGroup>
        </Section>
    );
};
