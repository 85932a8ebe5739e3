import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';

const FACTS = [
    {icon: 'compass-outline', title: 'It learns to explore, not to win', description: 'A small neural network sees the picture and picks the buttons.'},
    {icon: 'map-marker-path', title: 'New places earn reward', description: 'When it runs out of them, it jumps back and tries another way.'},
    {icon: 'shield-check-outline', title: 'Your saves stay untouched', description: 'It plays a copy of your game, on this device.'},
];

export const HowItLearns = () => (
    <ListGroup>
        {FACTS.map((fact) => (
            <ListRow key={fact.title} {...fact} />
        ))}
    </ListGroup>
);
