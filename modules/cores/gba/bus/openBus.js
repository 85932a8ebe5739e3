import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {REGION, getRegion} from './memoryMap.js';

export const OPEN_BUS_FIELD = defineFields(['BIOS_OPCODE', 'DMA_VALUE', 'DMA_END_TIME']);
export const OPEN_BUS_STATE_PARTS = {openBus: defineFieldPart(OPEN_BUS_FIELD)};

const {DMA_VALUE, DMA_END_TIME} = OPEN_BUS_FIELD;
const {PC, THUMB} = REGISTER;

export const duplicateHalfword = (halfword) => halfword | (halfword << 16);

/** A read that nothing answers returns the last word that crossed the bus: usually the opcode just fetched. */
export const createOpenBus = ({openBus: fields, registers, clock}, readOpcode) => ({
    readWord: () => {
        const address = registers[PC];

        if (clock[CLOCK.NOW] === fields[DMA_END_TIME] + 1) {
            return fields[DMA_VALUE];
        }

        if (!registers[THUMB] || getRegion(address) === REGION.BIOS || getRegion(address) === REGION.OAM) {
            return readOpcode(address, 4);
        }

        const opcode = readOpcode(address, 2);

        if (getRegion(address) !== REGION.IWRAM) {
            return duplicateHalfword(opcode);
        }

        // IWRAM drives only the half of the bus that was addressed, and the other half keeps the previous fetch.
        const previousOpcode = readOpcode(address - 2, 2);

        return address & 2 ? previousOpcode | (opcode << 16) : opcode | (previousOpcode << 16);
    },

    handleDmaEnd: (lastValue) => {
        fields[DMA_VALUE] = lastValue;
        fields[DMA_END_TIME] = clock[CLOCK.NOW];
    },

    endFrame: () => {
        fields[DMA_END_TIME] = IMMEDIATELY;
    },
});
