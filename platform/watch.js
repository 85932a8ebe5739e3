import {Platform} from 'react-native';
import {createAppleWatch} from './appleWatch.js';
import {createWearWatch} from './wearMessages.js';

export const createWatch = () => (Platform.OS === 'ios' ? createAppleWatch() : createWearWatch());
