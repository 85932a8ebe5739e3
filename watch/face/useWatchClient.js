import {useEffect, useState} from 'react';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {useLatestRef} from '../../src/hooks/useLatestRef.js';
import {INPUT_REPEAT_INTERVAL_MS} from '../../src/lib/watch/protocol.js';
import {WAITING_VIEW, createWatchClient} from '../../src/lib/watch/watchClient.js';

/** Runs a watch client while the component is mounted. Returns its view, `{state, system, png}`, and `setButtons`. */
export const useWatchClient = (getPictureWidth) => {
    const {phone} = useServices();
    const getPictureWidthRef = useLatestRef(getPictureWidth);
    const [view, setView] = useState(WAITING_VIEW);
    const [client] = useState(() =>
        createWatchClient({
            sendInput: phone.sendInput,
            getTime: () => performance.now(),
            getPictureWidth: (system) => getPictureWidthRef.current(system),
            onViewChange: setView,
        }),
    );

    useEffect(() => {
        const unsubscribe = phone.onFrame(client.receiveFrame);
        const timer = setInterval(client.runTick, INPUT_REPEAT_INTERVAL_MS);

        return () => {
            client.setButtons(0);
            clearInterval(timer);
            unsubscribe();
        };
    }, [client, phone]);

    return {...view, setButtons: client.setButtons};
};
