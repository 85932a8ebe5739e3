import {MAX_CHUNK_LENGTH, createChannel} from '../../src/lib/session/channel.js';

const connectChannels = (remoteFunctions) => {
    const chunks = [];
    const callee = createChannel(remoteFunctions, (chunk) => caller.receiveChunk(chunk));
    const caller = createChannel({}, (chunk) => {
        chunks.push(chunk);
        callee.receiveChunk(chunk);
    });

    return {remote: caller.remote, chunks};
};

test('a long message crosses whole, in bounded chunks', async () => {
    const {remote, chunks} = connectChannels({getLength: (text) => text.length});

    expect(await remote.getLength('x'.repeat(MAX_CHUNK_LENGTH * 3))).toBe(MAX_CHUNK_LENGTH * 3);
    expect(chunks).toHaveLength(4);
});

test('an error crosses with its message and code', async () => {
    const {remote} = connectChannels({throwError: () => Promise.reject(Object.assign(new Error('Disk full'), {code: 'ENOSPC'}))});

    await expect(remote.throwError()).rejects.toMatchObject({message: 'Disk full', code: 'ENOSPC'});
});
