// Raster effects write the picture's registers on every line. Generated code stores such a write and logs the value that it replaced,
// so that the CPU need not stop for the renderer, which later draws many lines in one go.
import {add, isEqual, shiftRight} from '../codegen/expressions.js';
import {createLocal, loadField, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {CLOCK} from '../scheduler.js';

export const REGISTER_LOG_CAPACITY = 512;

/** The statements that write the halfword `value` to the register at `offset`. A full log calls the host function `drawPendingLines`. */
export const describeLoggedWrite = ({io, clock}, {loggedWriteCount, loggedTimes, loggedOffsets, loggedValues}, offset, value) => {
    const index = createLocal();

    return [
        setLocal(index, loadField(loggedWriteCount, 0)),
        storeField(loggedWriteCount, 0, add(index, 1)),
        storeField(loggedTimes, index, loadField(clock, CLOCK.NOW)),
        storeField(loggedOffsets, index, offset),
        storeField(loggedValues, index, loadField(io, shiftRight(offset, 1))),
        storeField(io, shiftRight(offset, 1), value),
        runIf(isEqual(index, REGISTER_LOG_CAPACITY - 1), [runFunction('drawPendingLines')]),
    ];
};

/** Returns `replayUntil(endTime)`, which undoes the logged writes, and then runs the lines with each write repeated at its time. */
export const createLogReplay = ({io}, {loggedWriteCount, loggedTimes, loggedOffsets, loggedValues}, {runLinesUntil, writeRegister}) => {
    /** Afterwards the log holds the value that was written. */
    const undoWrite = (index) => {
        const writtenValue = io[loggedOffsets[index] >> 1];

        io[loggedOffsets[index] >> 1] = loggedValues[index];
        loggedValues[index] = writtenValue;
    };

    return (endTime) => {
        const writeCount = loggedWriteCount[0];

        loggedWriteCount[0] = 0;

        for (let index = writeCount - 1; index >= 0; index--) {
            undoWrite(index);
        }

        // One call site, since engines compile a copy of the line loop for each.
        for (let index = 0; index <= writeCount; index++) {
            runLinesUntil(index < writeCount ? loggedTimes[index] : endTime);

            if (index < writeCount) {
                writeRegister(loggedOffsets[index], loggedValues[index]);
            }
        }
    };
};
