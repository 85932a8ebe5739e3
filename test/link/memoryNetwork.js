/** Returns `openChannel()`. Like a BroadcastChannel, each channel delivers to all the others, asynchronously and in order. */
export const createMemoryNetwork = () => {
    const channels = [];

    return () => {
        const channel = {
            postMessage: (data) => channels.filter((other) => other !== channel).forEach((other) => Promise.resolve({data}).then(other.onmessage)),
        };

        channels.push(channel);

        return channel;
    };
};
