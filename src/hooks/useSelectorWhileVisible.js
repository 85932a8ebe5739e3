import {useSelector} from 'react-redux';

/** `useSelector`, which keeps its last value while `isVisible` is false, so that a save during play renders nothing that is out of sight. */
export const useSelectorWhileVisible = (selector, isVisible) => useSelector(selector, (previous, next) => !isVisible || previous === next);
