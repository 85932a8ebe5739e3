/** The JavaScript heap of `page` and its array buffers, after a full collection. */
export const measureUsedMebibytes = async (page) => {
    const devTools = await page.context().newCDPSession(page);

    await devTools.send('HeapProfiler.collectGarbage');

    const {usedSize, backingStorageSize} = await devTools.send('Runtime.getHeapUsage');

    return (usedSize + backingStorageSize) / (1024 * 1024);
};
