import {useIsFocused} from '@react-navigation/native';
import {useConnectedGamepads} from '../../hooks/useConnectedGamepads.js';
import {getGamepadName} from '../../lib/controls/gamepad/labels.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';
import {RemapList} from './RemapList.js';

/** Shows the pads that the session page behind `client` sees. */
export const GamepadSettings = ({client, gamepadMap}) => {
    const gamepads = useConnectedGamepads(client, useIsFocused());

    if (gamepads.length === 0) {
        return (
            <Section title="Gamepad">
                <ListGroup>
                    <ListRow
                        icon="controller-off"
                        title="No gamepad connected"
                        description="Pair one in your device's Bluetooth settings, then press any button on it."
                    />
                </ListGroup>
            </Section>
        );
    }

    return (
        <Section title="Gamepad" footnote="The left stick also works as the D-pad.">
            <ListGroup>
                {gamepads.map((gamepad, index) => (
                    <ListRow key={index} icon="controller" title={getGamepadName(gamepad)} description="Connected. Tap a row to change it." />
                ))}
            </ListGroup>
            <RemapList client={client} gamepad={gamepads[0]} gamepadMap={gamepadMap} />
        </Section>
    );
};
