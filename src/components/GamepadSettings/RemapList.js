import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {GAMEPAD_ACTIONS, getBindings} from '../../lib/controls/gamepad/bindings.js';
import {getInputLabel} from '../../lib/controls/gamepad/labels.js';
import {bindGamepadInput, resetGamepadMap} from '../../reducers/controlProfile.js';
import {MIN_TOUCH_SIZE} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    row: {minHeight: MIN_TOUCH_SIZE},
    pendingRow: {backgroundColor: colors.raised},
});

/** A tapped row takes the next input pressed on the pad. It waits in place, because a modal would take the pad's focus from the page. */
export const RemapList = ({client, gamepad, gamepadMap}) => {
    const dispatch = useDispatch();
    const {styles} = useAppTheme(createStyles);
    const [pendingActionId, setPendingActionId] = useState(null);
    const bindings = getBindings(gamepadMap);
    const hasChanges = GAMEPAD_ACTIONS.some(({id, defaultInput}) => bindings[id] !== defaultInput);

    useEffect(() => {
        if (!pendingActionId) {
            return undefined;
        }

        client.requestFocus();

        return client.on('gamepadInput', (inputId) => {
            dispatch(bindGamepadInput({actionId: pendingActionId, inputId}));
            setPendingActionId(null);
        });
    }, [client, dispatch, pendingActionId]);

    return (
        <>
            <ListGroup>
                {GAMEPAD_ACTIONS.map(({id, label}) => {
                    const isPending = id === pendingActionId;
                    const inputLabel = isPending ? 'Press a button…' : getInputLabel(bindings[id], gamepad);

                    return (
                        <ListRow
                            key={id}
                            title={label}
                            aria-label={`Remap ${label}: ${inputLabel}`}
                            onPress={() => setPendingActionId(isPending ? null : id)}
                            style={[styles.row, isPending && styles.pendingRow]}
                            trailing={<Text color={isPending ? 'accent' : 'muted'}>{inputLabel}</Text>}
                        />
                    );
                })}
            </ListGroup>
            <Button variant="secondary" icon="restore" label="Reset gamepad buttons" disabled={!hasChanges} onPress={() => dispatch(resetGamepadMap())} />
        </>
    );
};
