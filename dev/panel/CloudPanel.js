import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {Section} from '../../src/components/Section/Section.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {useOptions} from './useOptions.js';

export const CloudPanel = () => {
    const {bindOption} = useOptions(useServices().cloud.options);

    return (
        <Section title="Cloud">
            <ListGroup>
                <SwitchRow title="Online" {...bindOption('isOnline')} />
                <SwitchRow title="Signed in" {...bindOption('isSignedIn')} />
                <SwitchRow title="Slow" {...bindOption('isSlow')} />
                <SwitchRow title="Full" {...bindOption('isFull')} />
                <SwitchRow title="Uploads are cut off" {...bindOption('isFailing')} />
            </ListGroup>
        </Section>
    );
};
