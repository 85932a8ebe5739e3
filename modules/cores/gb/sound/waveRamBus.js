import {CHANNEL} from '../../shared/sound/registers.js';

const INACCESSIBLE = -1;
const ROW_BYTE_LENGTH = 4;

/** The processor's side of wave RAM. While the wave channel plays, the channel drives the address lines. */
export const createWaveRamBus = (waveRam, {channels, sequencer}, isColor) => {
    const {oscillator, renderLevel} = channels[CHANNEL.WAVE];
    const {ramPort} = oscillator;

    const advanceChannel = (time) => {
        sequencer.advance(time);
        oscillator.advance(time);
    };

    /** The monochrome machine enables the RAM only during the channel's fetch. */
    const resolveByteIndex = (byteIndex, time) => {
        advanceChannel(time);

        if (!oscillator.isActive()) {
            return byteIndex;
        }

        return isColor || ramPort.isFetching(time) ? ramPort.getCurrentByteIndex() : INACCESSIBLE;
    };

    const readByte = (byteIndex, time) => {
        const resolvedIndex = resolveByteIndex(byteIndex, time);

        return resolvedIndex === INACCESSIBLE ? 0xff : waveRam[resolvedIndex];
    };

    const writeByte = (byteIndex, value, time) => {
        const resolvedIndex = resolveByteIndex(byteIndex, time);

        if (resolvedIndex !== INACCESSIBLE) {
            waveRam[resolvedIndex] = value;
            renderLevel(time);
        }
    };

    /** On the monochrome machine, a trigger at the start of a fetch copies the fetched byte, or its whole row, to address 0. */
    const applyTriggerCorruption = (time) => {
        advanceChannel(time);

        if (isColor || !oscillator.isActive() || !ramPort.isAboutToFetch(time)) {
            return;
        }

        const byteIndex = ramPort.getNextByteIndex();
        const rowStart = byteIndex & -ROW_BYTE_LENGTH;

        if (rowStart === 0) {
            waveRam[0] = waveRam[byteIndex];
        } else {
            waveRam.copyWithin(0, rowStart, rowStart + ROW_BYTE_LENGTH);
        }
    };

    return {readByte, writeByte, applyTriggerCorruption};
};
