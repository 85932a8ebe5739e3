import {io} from './activeMachine.js';
import * as INTERRUPT from './constants/interrupt.js';
import * as IO from './constants/io.js';
import {interruptExecution} from './scheduler.js';

export const getPendingInterrupts = () => io[IO.IF] & io[IO.IE] & INTERRUPT.ALL;

export const requestInterrupt = (interrupt) => {
    io[IO.IF] |= interrupt;
    interruptExecution();
};
