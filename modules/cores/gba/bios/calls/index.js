import {createAffineCalls} from './affine.js';
import {createArithmeticCalls} from './arithmetic.js';
import {createDecompressionCalls} from './decompression.js';
import {createMemoryCopyCalls} from './memoryCopy.js';
import {createRegisterRamReset} from './registerRamReset.js';
import {createSoundDriverCalls} from './soundDriver.js';
import {createSoundUtilityCalls} from './soundUtilities.js';

export const BIOS_CALL = Object.freeze({
    REGISTER_RAM_RESET: 0x01,
    DIV: 0x06,
    DIV_ARM: 0x07,
    SQRT: 0x08,
    ARC_TAN: 0x09,
    ARC_TAN_2: 0x0a,
    CPU_SET: 0x0b,
    CPU_FAST_SET: 0x0c,
    GET_BIOS_CHECKSUM: 0x0d,
    BG_AFFINE_SET: 0x0e,
    OBJ_AFFINE_SET: 0x0f,
    BIT_UNPACK: 0x10,
    LZ77_WRAM: 0x11,
    LZ77_VRAM: 0x12,
    HUFFMAN: 0x13,
    RUN_LENGTH_WRAM: 0x14,
    RUN_LENGTH_VRAM: 0x15,
    DIFF_8_WRAM: 0x16,
    DIFF_8_VRAM: 0x17,
    DIFF_16: 0x18,
    SOUND_BIAS: 0x19,
    SOUND_DRIVER_INIT: 0x1a,
    SOUND_DRIVER_MODE: 0x1b,
    SOUND_DRIVER_MAIN: 0x1c,
    SOUND_DRIVER_VSYNC: 0x1d,
    SOUND_CHANNEL_CLEAR: 0x1e,
    MIDI_KEY_TO_FREQUENCY: 0x1f,
    MULTI_BOOT: 0x25,
    SOUND_DRIVER_VSYNC_OFF: 0x28,
    SOUND_DRIVER_VSYNC_ON: 0x29,
    SOUND_GET_JUMP_LIST: 0x2a,
});

const DISPATCH_CYCLES = 42;
const BIOS_CHECKSUM = 0xbaae187f;
const CHECKSUM_CYCLES = 0x1000 * 10;
const MULTI_BOOT_FAILED = 1;
const MULTI_BOOT_CYCLES = 200;

/**
 * Returns `runBiosCall(number)`, which performs a BIOS call at once and returns the cycles that it takes on hardware.
 * `registers` starts with r0-r3. `bus` has side effects but charges no cycles. `emptyFunctionAddress` is that of a `bx lr` in the BIOS image.
 * Calls that halt or restart the processor are not handled here, and an unknown number does nothing.
 */
export const createBiosCalls = ({registers, bus, emptyFunctionAddress}) => {
    const arithmetic = createArithmeticCalls(registers);
    const memoryCopy = createMemoryCopyCalls(registers, bus);
    const affine = createAffineCalls(registers, bus);
    const decompression = createDecompressionCalls(registers, bus);
    const soundDriver = createSoundDriverCalls(registers, bus);
    const soundUtilities = createSoundUtilityCalls(registers, bus, emptyFunctionAddress);

    const createConstantCall = (result, cycles) => () => {
        registers[0] = result;

        return cycles;
    };

    const calls = {
        [BIOS_CALL.REGISTER_RAM_RESET]: createRegisterRamReset(registers, bus),
        [BIOS_CALL.DIV]: arithmetic.divide,
        [BIOS_CALL.DIV_ARM]: arithmetic.divideSwapped,
        [BIOS_CALL.SQRT]: arithmetic.computeSquareRoot,
        [BIOS_CALL.ARC_TAN]: arithmetic.computeArcTangent,
        [BIOS_CALL.ARC_TAN_2]: arithmetic.computeArcTangent2,
        [BIOS_CALL.CPU_SET]: memoryCopy.transferUnits,
        [BIOS_CALL.CPU_FAST_SET]: memoryCopy.transferBursts,
        [BIOS_CALL.GET_BIOS_CHECKSUM]: createConstantCall(BIOS_CHECKSUM, CHECKSUM_CYCLES),
        [BIOS_CALL.BG_AFFINE_SET]: affine.setBackgroundMatrices,
        [BIOS_CALL.OBJ_AFFINE_SET]: affine.setSpriteMatrices,
        [BIOS_CALL.BIT_UNPACK]: decompression.unpackBits,
        [BIOS_CALL.LZ77_WRAM]: decompression.decompressLz77,
        [BIOS_CALL.LZ77_VRAM]: decompression.decompressLz77ToVram,
        [BIOS_CALL.HUFFMAN]: decompression.decompressHuffman,
        [BIOS_CALL.RUN_LENGTH_WRAM]: decompression.decompressRunLength,
        [BIOS_CALL.RUN_LENGTH_VRAM]: decompression.decompressRunLengthToVram,
        [BIOS_CALL.DIFF_8_WRAM]: decompression.unfilterBytes,
        [BIOS_CALL.DIFF_8_VRAM]: decompression.unfilterBytesToVram,
        [BIOS_CALL.DIFF_16]: decompression.unfilterHalfwords,
        [BIOS_CALL.SOUND_BIAS]: soundUtilities.setBias,
        [BIOS_CALL.SOUND_DRIVER_INIT]: soundDriver.initialize,
        [BIOS_CALL.SOUND_DRIVER_MODE]: soundDriver.setMode,
        [BIOS_CALL.SOUND_DRIVER_MAIN]: soundDriver.mixFrame,
        [BIOS_CALL.SOUND_DRIVER_VSYNC]: soundDriver.advancePlayback,
        [BIOS_CALL.SOUND_CHANNEL_CLEAR]: soundDriver.stopChannels,
        [BIOS_CALL.MIDI_KEY_TO_FREQUENCY]: soundUtilities.convertKeyToFrequency,
        // A linked machine always runs its own cartridge, so no client is ever waiting for an upload.
        [BIOS_CALL.MULTI_BOOT]: createConstantCall(MULTI_BOOT_FAILED, MULTI_BOOT_CYCLES),
        [BIOS_CALL.SOUND_DRIVER_VSYNC_OFF]: soundDriver.stopPlayback,
        [BIOS_CALL.SOUND_DRIVER_VSYNC_ON]: soundDriver.restartPlayback,
        [BIOS_CALL.SOUND_GET_JUMP_LIST]: soundUtilities.writeJumpList,
    };

    return (number) => DISPATCH_CYCLES + (calls[number]?.() ?? 0);
};
