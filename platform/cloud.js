import {Platform} from 'react-native';
import {createBackupDirectory} from './backupDirectory.js';
import {createICloud} from './iCloud.js';

export const createCloud = ({files, createId}) => (Platform.OS === 'ios' ? createICloud() : createBackupDirectory({files, createId}));
