import {View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext.js';
import {FAMILY_RULE} from '../../lib/link/describeLink.js';
import {getLinkFamily} from '../../lib/link/protocol.js';
import {Icon} from '../Icon/Icon.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';
import {SystemBadge} from '../SystemBadge/SystemBadge.js';

/** Lists the `hosts` that can link with `system`, and says why another is missing. */
export const HostList = ({hosts, system}) => {
    const {linkController} = useServices();
    const isCompatible = (host) => getLinkFamily(host.system) === getLinkFamily(system);
    const compatibleHosts = hosts.filter(isCompatible);
    const incompatibleHost = hosts.find((host) => !isCompatible(host));

    return (
        <Section
            title="Nearby"
            footnote={incompatibleHost && `${incompatibleHost.name} is hosting a ${incompatibleHost.system.toUpperCase()} game. ${FAMILY_RULE}`}>
            <ListGroup>
                {compatibleHosts.length === 0 && <ListRow icon="radar" title="No one yet" description="Hosts on your Wi-Fi network appear here." />}
                {compatibleHosts.map((host) => (
                    <ListRow
                        key={host.id}
                        icon="cellphone-wireless"
                        title={host.name}
                        description={host.title}
                        aria-label={`Join ${host.name}, playing ${host.title}`}
                        onPress={() => linkController.joinHost(host)}
                        trailing={
                            <>
                                <View>
                                    <SystemBadge system={host.system} />
                                </View>
                                <Icon name="chevron-right" color="muted" />
                            </>
                        }
                    />
                ))}
            </ListGroup>
        </Section>
    );
};
