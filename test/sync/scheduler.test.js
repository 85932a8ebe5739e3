import {createSyncScheduler} from '../../src/lib/sync/syncScheduler.js';

const startScheduler = (isSuccessful) => {
    const passTimes = [];
    const scheduler = createSyncScheduler(async () => {
        passTimes.push(Date.now());

        return isSuccessful;
    });

    scheduler.requestPass();

    return {...scheduler, passTimes};
};

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('close requests make one pass, and nothing polls after it', async () => {
    const {requestPass, passTimes} = startScheduler(true);

    requestPass();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(passTimes).toEqual([1000]);
});

test('failures back off exponentially', async () => {
    const {passTimes} = startScheduler(false);

    await jest.advanceTimersByTimeAsync(40_000);

    expect(passTimes).toEqual([1000, 6000, 16_000, 36_000]);
});

test('a reconnection ends the backoff', async () => {
    const {requestPassWithoutBackoff, passTimes} = startScheduler(false);

    await jest.advanceTimersByTimeAsync(40_000);
    requestPassWithoutBackoff();
    await jest.advanceTimersByTimeAsync(1000);

    expect(passTimes.at(-1)).toBe(41_000);
});
