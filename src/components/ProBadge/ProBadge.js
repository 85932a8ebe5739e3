import {Text} from '../Text/Text.js';

/** Marks something that is locked until Pro is bought. */
export const ProBadge = ({style}) => (
    <Text variant="badge" color="accent" style={style}>
        PRO
    </Text>
);
