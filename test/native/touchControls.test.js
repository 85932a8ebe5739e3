import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createHapticsStandIn} from '../../dev/standIns/haptics.js';
import {TouchControls} from '../../src/components/TouchControls/TouchControls.js';
import {ServicesContext} from '../../src/contexts/ServicesContext.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {DEFAULT_CONTROL_PROFILE} from '../../src/lib/controls/profile.js';
import {ACTIVATION_MS} from '../../src/lib/controls/touchTracker.js';
import {createLayout} from '../controls/fixtures.js';

const renderControls = () => {
    const services = {haptics: createHapticsStandIn()};
    const listeners = {onButtonsChange: jest.fn(), onMenuPress: jest.fn(), onFastForwardLongPress: jest.fn()};
    const onRender = jest.fn();

    render(
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <Profiler id="controls" onRender={onRender}>
                    <TouchControls layout={createLayout()} profile={{...DEFAULT_CONTROL_PROFILE, haptics: 3}} {...listeners} />
                </Profiler>
            </GestureHandlerRootView>
        </ServicesContext>,
    );
    onRender.mockClear();

    return {...services, ...listeners, onRender};
};

const performAction = (name, actionName = 'activate') => {
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {nativeEvent: {actionName}});
    act(() => jest.advanceTimersByTime(ACTIVATION_MS.button));
};

beforeEach(() => jest.useFakeTimers());

test('a screen reader can press every game button', () => {
    const labels = ['Up', 'Down', 'Left', 'Right', 'A', 'B', 'L', 'R', 'Select', 'Start'];
    const {onButtonsChange} = renderControls();

    labels.forEach((label) => performAction(label));

    expect(onButtonsChange.mock.calls.flat()).toEqual(labels.flatMap((label) => [BUTTON[label.toUpperCase()], 0]));
});

test('a screen reader can open the menu', () => {
    const {onMenuPress} = renderControls();

    performAction('Menu');

    expect(onMenuPress).toHaveBeenCalledTimes(1);
});

test('a screen reader can open the speed chooser', () => {
    const {onFastForwardLongPress} = renderControls();

    performAction('Fast forward', 'longpress');

    expect(onFastForwardLongPress).toHaveBeenCalledTimes(1);
});

test('a press plays one haptic tap at the chosen strength', () => {
    const {haptics} = renderControls();

    performAction('A');

    expect(haptics.getStatus()).toMatchObject({pressCount: 1, pressStrength: 3});
});

test('a press causes no React render', () => {
    const {onRender} = renderControls();

    performAction('A');

    expect(onRender).not.toHaveBeenCalled();
});
