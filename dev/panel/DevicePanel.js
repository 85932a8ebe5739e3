import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {ListRow} from '../../src/components/ListRow/ListRow.js';
import {Section} from '../../src/components/Section/Section.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {terminateSessionPage} from '../standIns/SessionView.js';
import {useOptions} from './useOptions.js';

export const DevicePanel = ({deviceName}) => {
    const {files} = useServices();
    const {bindOption} = useOptions(files.options);

    // A window, not a tab: a hidden tab pauses its game.
    const openOtherDevice = () => window.open(`?device=${deviceName === 'Tablet' ? 'Phone' : 'Tablet'}`, '_blank', 'popup,noopener,width=420,height=860');

    return (
        <Section title={`Device: ${deviceName}`}>
            <ListGroup>
                <SwitchRow title="Disk full" {...bindOption('isDiskFull')} />
                <ListRow title="Kill the session page" onPress={terminateSessionPage} />
                <ListRow title="Open a second device" description="With its own storage" onPress={openOtherDevice} />
            </ListGroup>
        </Section>
    );
};
