// Our own BIOS. Only the interrupt dispatcher and a few returns are ARM code. The rest is routines in index.js and interruptWait.js,
// each of which runs when the CPU reaches the undefined instruction at its address.
import {BIOS_SIZE} from '../bus/memoryMap.js';
import {VECTOR} from '../cpu/registers.js';

export const ROUTINE = {
    RESET: 0x000,
    ENTER_CALL: 0x008,
    FINISH_CALL: 0x170,
    LEAVE_CALL: 0x188,
    DELAY: 0x200,
    HALT: 0x210,
    STOP: 0x220,
    WAIT_FOR_INTERRUPT: 0x230,
    CHECK_INTERRUPT_FLAGS: 0x240,
};

/** GBATEK lists what a protected read returns after start-up, during and after an interrupt, and after a call. Games depend on these values. */
export const OPCODE_AFTER_RESET = 0xe129f000;

/** A function that only returns, for the calls that hand out function addresses. */
export const EMPTY_FUNCTION_ADDRESS = 0x250;

const OPCODE_AFTER_INTERRUPT = 0xe55ec002;
const OPCODE_AFTER_CALL = 0xe3a02004;
const ROUTINE_OPCODE = 0xe7f000f0;
const IRQ_DISPATCHER = 0x128;

const SECTIONS = [
    ...Object.values(ROUTINE).map((address) => [address, [ROUTINE_OPCODE]]),
    [VECTOR.UNDEFINED, [0xe1b0f00e]], // movs pc, lr
    [EMPTY_FUNCTION_ADDRESS, [0xe12fff1e]], // bx lr
    [VECTOR.IRQ, [0xea000000 | ((IRQ_DISPATCHER - VECTOR.IRQ - 8) >> 2)]], // b IRQ_DISPATCHER
    [
        IRQ_DISPATCHER,
        [
            0xe92d500f, // push {r0-r3, r12, lr}
            0xe3a00301, // mov r0, #0x04000000
            0xe28fe000, // add lr, pc, #0
            0xe510f004, // ldr pc, [r0, #-4]
            0xe8bd500f, // pop {r0-r3, r12, lr}
            0xe25ef004, // subs pc, lr, #4
            0,
            OPCODE_AFTER_INTERRUPT,
        ],
    ],
    [ROUTINE.LEAVE_CALL + 8, [OPCODE_AFTER_CALL]],
];

export const BIOS_WORDS = new Int32Array(BIOS_SIZE / 4);

for (const [address, opcodes] of SECTIONS) {
    BIOS_WORDS.set(opcodes, address / 4);
}
