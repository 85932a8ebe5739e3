import {REGISTER} from './registers.js';

const {PC, THUMB, DECODED_OPCODE, FETCHED_OPCODE} = REGISTER;

/** The fetch and decode stages. They hold the next two opcodes, which a store to memory no longer changes. */
export const createPipeline = ({registers}, {bus, memory}) => {
    const getInstructionSize = () => 4 >> registers[THUMB];

    /** The address of the instruction that executes next. Valid between instructions. */
    const getNextAddress = () => (registers[PC] - getInstructionSize()) | 0;

    /** Fetches one opcode, and returns the one that reaches the execute stage. */
    const advance = () => {
        const opcode = registers[DECODED_OPCODE];
        const size = getInstructionSize();

        registers[PC] += size;
        registers[DECODED_OPCODE] = registers[FETCHED_OPCODE];
        registers[FETCHED_OPCODE] = bus.fetch(registers[PC], size);

        return opcode;
    };

    const isNextFetchAddress = (target) => (target & ~1) === registers[PC] + getInstructionSize();

    const refill = (target, continuesPrefetch) => {
        const size = getInstructionSize();

        memory.latchBiosOpcode();
        registers[PC] = target & -size;
        registers[FETCHED_OPCODE] = bus.fetchTarget(registers[PC], size, continuesPrefetch);
        advance();
    };

    return {
        getInstructionSize,
        getNextAddress,
        advance,
        jump: (target) => refill(target, false),
        branch: (target) => refill(target, isNextFetchAddress(target)),

        exchange: (target) => {
            const continuesPrefetch = isNextFetchAddress(target);

            registers[THUMB] = target & 1;
            refill(target, continuesPrefetch);
        },

        /** Makes `address` the next instruction without spending any cycles. */
        moveTo: (address) => {
            const size = getInstructionSize();

            registers[PC] = address + size;
            registers[DECODED_OPCODE] = memory.readOpcode(address, size);
            registers[FETCHED_OPCODE] = memory.readOpcode(registers[PC], size);
        },

        /** False when one of the two opcodes was overwritten after it had been fetched. */
        matchesMemory: () => {
            const size = getInstructionSize();

            return (
                registers[DECODED_OPCODE] === memory.readOpcode(getNextAddress(), size) && registers[FETCHED_OPCODE] === memory.readOpcode(registers[PC], size)
            );
        },
    };
};
