import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSettings} from '../../reducers/settings.js';

/** Returns `{settings, bindSetting}`, where `bindSetting(name)` gives a row its `value` and `onValueChange`. */
export const useSettingBinding = () => {
    const dispatch = useDispatch();
    const settings = useSelector(selectSettings);

    return {settings, bindSetting: (name) => ({value: settings[name], onValueChange: (value) => dispatch(updateSettings({[name]: value}))})};
};
