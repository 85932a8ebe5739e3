import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';

export const AboutSection = () => (
    <Section title="About">
        <ListGroup>
            <ListRow
                icon="package-variant"
                title="Bring your own games"
                description="Cartwheel comes with no games. Import homebrew, or copies of cartridges that you own."
            />
            <ListRow
                icon="shield-check-outline"
                title="No data collected"
                description="No account, no analytics and no ads. Your saves go only to your own cloud, and only if you turn that on."
            />
        </ListGroup>
    </Section>
);
