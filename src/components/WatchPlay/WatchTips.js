import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';

export const WatchTips = ({system}) => (
    <Section title="How it works">
        <ListGroup>
            <ListRow icon="cellphone" title="Keep Cartwheel open" description="Your phone runs the game and stays awake. Locking it pauses play." />
            <ListRow
                icon="gesture-tap"
                title="Tap the picture for more"
                description={`That swaps the watch's buttons for Start, Select${system === 'gba' ? ', L, R' : ''} and rewind.`}
            />
            <ListRow icon="autorenew" title="Lower your wrist any time" description="The buttons let go, and the picture comes back when you look again." />
        </ListGroup>
    </Section>
);
