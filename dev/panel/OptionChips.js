import {ChoiceChips} from '../../src/components/ChoiceChips/ChoiceChips.js';

/** ChoiceChips that take the props from `bindOption`. */
export const OptionChips = ({onValueChange, ...chipsProps}) => <ChoiceChips onChange={onValueChange} {...chipsProps} />;
