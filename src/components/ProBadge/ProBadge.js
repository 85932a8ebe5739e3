import {Text} from '../Text/Text.js';

/** Marks something that is locked until Pro is bought. Its size is fixed, because it shares a corner with an icon. */
export const ProBadge = ({style}) => (
    <Text variant="badge" color="accent" allowFontScaling={false} style={style}>
        PRO
    </Text>
);
