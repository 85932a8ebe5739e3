import {machine, mapper} from '../activeMachine.js';
import * as MAPPER from '../fields/mapper.js';
import {MAPPER_REGISTERS, defineMapper} from './banks.js';

const HIGH_BANK_BIT_SELECT = 0x1000;
const MOTOR = 0x08;

export const MBC5 = defineMapper({
    writeRegister: (address, value) => {
        const register = MAPPER_REGISTERS[address >> 13];

        if (register === MAPPER.ROM_BANK) {
            mapper[register] = address & HIGH_BANK_BIT_SELECT ? (mapper[register] & 0xff) | ((value & 1) << 8) : (mapper[register] & 0x100) | value;
        } else if (register === MAPPER.RAM_BANK && machine.cartridge.hasRumble) {
            mapper[register] = value & (MOTOR - 1);
            mapper[MAPPER.IS_MOTOR_ON] = value & MOTOR ? 1 : 0;
            machine.hasMotorRun ||= (value & MOTOR) !== 0;
        } else {
            mapper[register] = value;
        }
    },
});
