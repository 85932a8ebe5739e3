import {getCenter} from '../../src/lib/controls/geometry.js';
import {computeLayout} from '../../src/lib/controls/layout.js';
import {DEFAULT_CONTROL_PROFILE} from '../../src/lib/controls/profile.js';

export const PHONE = {width: 390, height: 844, insets: {top: 47, right: 0, bottom: 34, left: 0}};
export const PHONE_LANDSCAPE = {width: 844, height: 390, insets: {top: 0, right: 47, bottom: 21, left: 47}};

export const createLayout = ({screen = PHONE, system = 'gba', ...profile} = {}) =>
    computeLayout({...screen, system, profile: {...DEFAULT_CONTROL_PROFILE, ...profile}});

export const getControl = (layout, controlId) => layout.controls.find(({id}) => id === controlId);

export const getControlCenter = (layout, controlId) => getCenter(getControl(layout, controlId));
