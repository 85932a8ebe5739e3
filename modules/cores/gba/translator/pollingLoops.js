import {divideUnsigned, isLess, multiply, select, subtract} from '../codegen/expressions.js';
import {addToField, loadField, runIf} from '../codegen/statements.js';
import {CLOCK} from '../scheduler.js';
import {LAST_READ} from './blockCalls.js';

const {NOW, DEADLINE} = CLOCK;

/**
 * The statements for the end of a block that branches to its own start after `period` cycles. If it writes nothing and carries no register
 * from one iteration to the next, every iteration is the same until what it reads changes, and those iterations are skipped.
 * This serves the loops that idleLoops.js would have to examine on every line, such as a wait for VCOUNT.
 */
export const describePollingSkip = ({cache, effects}, period, {clock, workspace}) => {
    if (effects.hasWrites || effects.deviceReadCount > 1 || cache.hasChangedInputs()) {
        return [];
    }

    const deadline = loadField(clock, DEADLINE);
    const changeTime = loadField(workspace.lastRead, LAST_READ.END_TIME);
    const endTime = effects.deviceReadCount === 0 ? deadline : select(isLess(changeTime, deadline), changeTime, deadline);
    const idleCycles = subtract(subtract(endTime, loadField(clock, NOW)), 1);

    return [runIf(isLess(0, idleCycles), [addToField(clock, NOW, multiply(divideUnsigned(idleCycles, period), period))])];
};
