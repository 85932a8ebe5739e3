import {Text} from '../Text/Text.js';

/** The letter-spaced title of a section. */
export const Heading = (textProps) => <Text role="heading" aria-level={2} variant="overline" color="muted" {...textProps} />;
