import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {Section} from '../../src/components/Section/Section.js';
import {SliderRow} from '../../src/components/SliderRow/SliderRow.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {useOptions} from './useOptions.js';

export const LinkPanel = () => {
    const {link} = useServices();
    const {values, bindOption} = useOptions(link.options);

    return (
        <Section title="Link" footnote="The round trip is this device's delay plus the other's.">
            <ListGroup>
                <SwitchRow title="Wireless" {...bindOption('isWirelessOn')} />
                <SwitchRow title="Local network allowed" {...bindOption('isAccessGranted')} />
                <SliderRow title="Send delay" valueLabel={`${values.delayMs} ms`} min={0} max={200} step={5} {...bindOption('delayMs')} />
            </ListGroup>
        </Section>
    );
};
