import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {startWatchRelay} from '../../lib/watch/watchRelay.js';
import {selectIsStreaming, watchReportReceived} from '../../reducers/watch.js';
import {useWatchStatusPolling} from './useWatchStatusPolling.js';

/** Runs the stream for the Player, so that it goes on after the Watch screen closes. */
export const useWatchStream = (system) => {
    const dispatch = useDispatch();
    const services = useServices();
    const isStreaming = useSelector(selectIsStreaming);

    useWatchStatusPolling(isStreaming);
    useSessionEvent('watchReport', (report) => dispatch(watchReportReceived(report)));
    useEffect(() => (isStreaming ? startWatchRelay(services, system) : undefined), [isStreaming, services, system]);
    useEffect(() => (isStreaming ? services.device.keepScreenAwake() : undefined), [isStreaming, services]);
};
