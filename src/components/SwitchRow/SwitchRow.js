import {ListRow} from '../ListRow/ListRow.js';
import {SwitchIndicator} from '../SwitchIndicator/SwitchIndicator.js';

export const SwitchRow = ({value, onValueChange, ...rowProps}) => (
    <ListRow role="switch" aria-checked={value} onPress={() => onValueChange(!value)} trailing={<SwitchIndicator isOn={value} />} {...rowProps} />
);
