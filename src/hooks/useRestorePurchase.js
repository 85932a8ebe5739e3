import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../contexts/ServicesContext.js';
import {restorePurchase} from '../reducers/entitlement.js';

export const STORE_UNAVAILABLE_NOTICE = {
    tone: 'error',
    title: 'The store is unavailable',
    message: "Pro can't be bought or restored on this device right now.",
};

const RESTORED_NOTICE = {tone: 'success', title: 'Pro restored'};
const NOT_FOUND_NOTICE = {title: 'No purchase found', message: 'Check that you are signed in to the store account that bought Pro.'};

export const useRestorePurchase = () => {
    const dispatch = useDispatch();
    const {notify} = useServices();
    const [isRestoring, setIsRestoring] = useState(false);

    const startRestore = async () => {
        setIsRestoring(true);

        try {
            notify((await dispatch(restorePurchase()).unwrap()) ? RESTORED_NOTICE : NOT_FOUND_NOTICE);
        } catch {
            notify(STORE_UNAVAILABLE_NOTICE);
        }

        setIsRestoring(false);
    };

    return {isRestoring, startRestore};
};
