import * as INTERRUPT from './constants/interrupt.js';
import * as IO from './constants/io.js';
import {interruptExecution} from './scheduler.js';

export const getPendingInterrupts = ({io}) => io[IO.IF] & io[IO.IE] & INTERRUPT.ALL;

export const requestInterrupt = (machine, interrupt) => {
    machine.io[IO.IF] |= interrupt;
    interruptExecution();
};
