import {defineFieldPart, defineFields} from '../shared/machineState.js';
import {UNREADABLE} from './bus/io.js';
import {CLOCK, EVENT, NEVER} from './scheduler.js';
import {createSound} from './sound/index.js';

const SOUND1CNT_L = 0x60;
const SOUNDBIAS = 0x88;
const WAVE_RAM = 0x90;
const FIFO_A = 0xa0;
const FIFO_B = 0xa4;
const REQUEST_DELAY = 1;

/** A timer write looks one cycle ahead, and the sound unit's time must never decrease. LATEST_TIME is the latest that it has seen. */
const FIELD = defineFields(['LATEST_TIME', 'SERVED_FIFOS']);
const {LATEST_TIME, SERVED_FIFOS} = FIELD;
const {NOW} = CLOCK;
const {FIFO_REQUEST} = EVENT;

export const SOUND_PORT_STATE_PARTS = {soundPort: defineFieldPart(FIELD)};

/** Connects the sound unit to the bus, the timers and DMA. */
export const createSoundPort = (views, {scheduler, stability, dma}) => {
    const {soundPort: fields, clock} = views;
    const sound = createSound(views);
    let wasAudioEnabled = false;

    const advanceTime = (time) => {
        fields[LATEST_TIME] = Math.max(fields[LATEST_TIME], time);

        return fields[LATEST_TIME];
    };

    const scheduleFifoRequest = (earliestTime = 0) => {
        const servedFifos = fields[SERVED_FIFOS];

        scheduler.schedule(FIFO_REQUEST, servedFifos === 0 ? NEVER : Math.max(earliestTime, sound.getNextFifoRequestTime(servedFifos) | 0));
    };

    const serveFifoRequests = (time) => {
        dma.refillFifos(sound.takeFifoRequests(advanceTime(time)) & fields[SERVED_FIFOS], time + REQUEST_DELAY);
        scheduleFifoRequest(time + 1);
    };

    scheduler.setHandler(FIFO_REQUEST, serveFifoRequests);

    return {
        registerRanges: [
            [SOUND1CNT_L, SOUNDBIAS + 2],
            [WAVE_RAM, FIFO_B + 2],
        ],
        scheduleFifoRequest,
        reset: () => sound.powerOn(advanceTime(clock[NOW])),
        endFrame: () => sound.endFrame(advanceTime(clock[NOW])),

        /** From one muted frame to the next, the mixer stays disconnected. */
        beginFrame: (isAudioEnabled) => {
            const time = advanceTime(clock[NOW]);

            if (isAudioEnabled || wasAudioEnabled) {
                sound.beginFrame(time, isAudioEnabled);
                wasAudioEnabled = isAudioEnabled;
            }
        },

        readRegister: (offset) => {
            stability.markChanged();

            return offset < FIFO_A ? sound.readHalfword(offset, advanceTime(clock[NOW])) : UNREADABLE;
        },

        writeSized: (offset, value, byteCount) => {
            const time = advanceTime(clock[NOW]);

            if (byteCount === 4) {
                sound.writeWord(offset, value, time);
            } else if (byteCount === 2) {
                sound.writeHalfword(offset, value & 0xffff, time);
            } else {
                sound.writeByte(offset, value & 0xff, time);
            }

            scheduleFifoRequest();
        },

        /** For DMA, which calls `scheduleFifoRequest` once after its four words. */
        writeFifo: (address, value) => sound.writeWord(address & 0xff, value, advanceTime(clock[NOW])),

        /** A request made while no channel was listening is lost. */
        handleDmaChanged: () => {
            const servedFifos = dma.getServedFifos();

            if (servedFifos & ~fields[SERVED_FIFOS]) {
                serveFifoRequests(clock[NOW]);
            }

            fields[SERVED_FIFOS] = servedFifos;
            scheduleFifoRequest();
        },

        setTimer: (timer, time, nextOverflowTime, period) => {
            sound.setTimer(timer, advanceTime(time), nextOverflowTime, period);
            scheduleFifoRequest();
        },

        rebase: (cycleCount) => {
            sound.rebase(cycleCount);
            fields[LATEST_TIME] -= cycleCount;
        },
    };
};
