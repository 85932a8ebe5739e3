import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {updateGame} from '../../reducers/games.js';
import {Card} from '../Card/Card.js';
import {ChoiceChips} from '../ChoiceChips/ChoiceChips.js';
import {Section} from '../Section/Section.js';
import {Text} from '../Text/Text.js';

const AUTOMATIC_OPTION = {value: 'auto', label: 'Automatic'};

/** Each `key` and its values are those of the core's `overrides` argument. */
const OVERRIDES = [
    {
        key: 'saveType',
        label: 'Save type',
        options: [
            AUTOMATIC_OPTION,
            {value: 'sram', label: 'SRAM'},
            {value: 'flash64', label: 'Flash 64 KiB'},
            {value: 'flash128', label: 'Flash 128 KiB'},
            {value: 'eeprom512', label: 'EEPROM 512 B'},
            {value: 'eeprom8k', label: 'EEPROM 8 KiB'},
            {value: 'none', label: 'None'},
        ],
    },
    {key: 'clock', label: 'Clock', options: [AUTOMATIC_OPTION, {value: 'on', label: 'On'}, {value: 'off', label: 'Off'}]},
];

export const CartridgeOverrides = ({game}) => {
    const dispatch = useDispatch();

    return (
        <Section
            title="Cartridge"
            footnote="Change these only if the game can't save or says that its clock has stopped. Then choose Restart in the game's menu.">
            <Card isPadded>
                {OVERRIDES.map(({key, label, options}) => (
                    <View key={key}>
                        <Text variant="strong">{label}</Text>
                        <ChoiceChips
                            label={label}
                            options={options}
                            value={game.overrides?.[key] ?? AUTOMATIC_OPTION.value}
                            onChange={(value) => dispatch(updateGame({id: game.id, changes: {overrides: {...game.overrides, [key]: value}}}))}
                        />
                    </View>
                ))}
            </Card>
        </Section>
    );
};
