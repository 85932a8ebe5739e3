import {FRAMES_PER_SECOND} from '../../src/interfaces/core.js';
import {createPacer} from '../../src/session/pacer.js';

const getFrameCounts = (tickDurations, speed = 1) => {
    const pacer = createPacer();

    return tickDurations.map((durationMs) => pacer.takeDueFrameCount(durationMs, speed));
};

const createTicks = (refreshRate, seconds) => Array(refreshRate * seconds).fill(1000 / refreshRate);

const getTotal = (values) => values.reduce((total, value) => total + value, 0);

test.each([30, 60, 90, 120])('a %i Hz display runs 59.7275 frames a second', (refreshRate) => {
    expect(Math.abs(getTotal(getFrameCounts(createTicks(refreshRate, 100))) - FRAMES_PER_SECOND * 100)).toBeLessThan(1);
});

test('the speed holds when the refresh rate changes', () => {
    const ticks = [...createTicks(60, 10), ...createTicks(120, 10), ...createTicks(30, 10)];

    expect(Math.abs(getTotal(getFrameCounts(ticks)) - FRAMES_PER_SECOND * 30)).toBeLessThan(1);
});

test('timestamps rounded to a millisecond never double a frame at 60 Hz', () => {
    const ticks = Array.from({length: 6000}, (_, index) => Math.round(((index + 1) * 1000) / 60) - Math.round((index * 1000) / 60));

    expect(Math.max(...getFrameCounts(ticks))).toBe(1);
});

test('15× runs 896 frames a second', () => {
    expect(getTotal(getFrameCounts(createTicks(60, 1), 15))).toBe(896);
});

test('a long stall is not caught up', () => {
    expect(getFrameCounts([5000])).toEqual([6]);
});
