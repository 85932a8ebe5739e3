import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {ListRow} from '../../src/components/ListRow/ListRow.js';
import {Section} from '../../src/components/Section/Section.js';
import {SystemBadge} from '../../src/components/SystemBadge/SystemBadge.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {DEMO_CARTRIDGES} from '../cartridges/index.js';

export const CartridgesPanel = ({onAdded}) => {
    const {incomingFiles} = useServices();

    const addCartridge = ({fileName, build}) => {
        incomingFiles.deliver([{name: fileName, bytes: build().rom}]);
        onAdded();
    };

    return (
        <Section title="Add a demo cartridge">
            <ListGroup>
                {DEMO_CARTRIDGES.map((cartridge) => (
                    <ListRow
                        key={cartridge.id}
                        icon="plus"
                        title={cartridge.title}
                        aria-label={`Add ${cartridge.title}`}
                        trailing={<SystemBadge system={cartridge.system} />}
                        onPress={() => addCartridge(cartridge)}
                    />
                ))}
            </ListGroup>
        </Section>
    );
};
