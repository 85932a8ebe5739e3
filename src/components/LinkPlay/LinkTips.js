import {FAMILY_RULE} from '../../lib/link/describeLink.js';
import {LINK_MODE} from '../../lib/link/linkSession.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';

const MODE_TIPS = {
    [LINK_MODE.MIRRORED]: {icon: 'speedometer', title: 'Full speed', description: 'You both have both games, so only your buttons cross the network.'},
    [LINK_MODE.TRANSFER]: {
        icon: 'speedometer-slow',
        title: 'Play may be slower',
        description: 'For full speed you each need both games and the same version of Cartwheel. Camera games always link this way.',
    },
};

export const SetupTips = () => (
    <Section title="Before you link">
        <ListGroup>
            <ListRow icon="wifi" title="Use the same Wi-Fi" description="No internet is needed. Games are never sent." />
            <ListRow icon="controller-classic-outline" title="Match your systems" description={FAMILY_RULE} />
            <ListRow icon="history" title="Your game is safe" description="The moment before you link is kept in Save history." />
        </ListGroup>
    </Section>
);

export const LinkedTips = ({mode}) => (
    <Section title="While you are linked">
        <ListGroup>
            <ListRow {...MODE_TIPS[mode]} />
            <ListRow icon="pause" title="Pausing pauses you both" description="The link waits a minute for a player who leaves the app." />
            <ListRow icon="timer-lock-outline" title="Time runs one way" description="Rewind, fast forward and loading states are off." />
        </ListGroup>
    </Section>
);
