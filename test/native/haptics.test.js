import {createHapticsStandIn} from '../../dev/standIns/haptics.js';
import {createHaptics} from '../../platform/haptics.js';

const mockMotor = {impactTypes: [], pulses: []};

// As in the library on both platforms, a pattern plays once for its duration and then ends.
jest.mock('react-native-haptic-feedback', () => ({
    trigger: (type) => mockMotor.impactTypes.push(type),
    triggerPattern: (events) => mockMotor.pulses.push(...events.map(({time, duration, intensity}) => ({intensity, endTime: Date.now() + time + duration}))),
}));

const getMotorStatus = () => ({
    pressCount: mockMotor.impactTypes.length,
    pressStrength: ['impactLight', 'impactMedium', 'impactHeavy'].indexOf(mockMotor.impactTypes.at(-1)) + 1,
    rumbleStrength: (mockMotor.pulses.find(({endTime}) => endTime > Date.now())?.intensity ?? 0) * 3,
});

beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(mockMotor, {impactTypes: [], pulses: []});
});

afterEach(() => jest.clearAllTimers());

describe.each([
    ['stand-in', createHapticsStandIn],
    ['adapter', () => ({...createHaptics(), getStatus: getMotorStatus})],
])('haptics %s', (_name, createSubject) => {
    test.each([1, 2, 3])('plays one tap at strength %i', (strength) => {
        const haptics = createSubject();

        haptics.playPress(strength);

        expect(haptics.getStatus()).toMatchObject({pressCount: 1, pressStrength: strength});
    });

    test('plays no tap when haptics are off', () => {
        const haptics = createSubject();

        haptics.playPress(0);

        expect(haptics.getStatus().pressCount).toBe(0);
    });

    test('keeps rumbling until told to stop', () => {
        const haptics = createSubject();

        haptics.setRumble(2);
        jest.advanceTimersByTime(5010);

        expect(haptics.getStatus().rumbleStrength).toBe(2);
    });

    test('stops rumbling within 100 ms', () => {
        const haptics = createSubject();

        haptics.setRumble(3);
        haptics.setRumble(0);
        jest.advanceTimersByTime(100);

        expect(haptics.getStatus().rumbleStrength).toBe(0);
    });
});

test('the adapter does not stack pulses when the motor switches every frame', () => {
    const haptics = createHaptics();

    for (const strength of [3, 0, 3, 0]) {
        haptics.setRumble(strength);
        jest.advanceTimersByTime(16);
    }

    expect(mockMotor.pulses).toHaveLength(1);
});
