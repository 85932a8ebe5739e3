/** Records every buffer that the session page schedules on Web Audio. Call it before the Player opens. */
export const installAudioProbe = (page) =>
    page.addInitScript(() => {
        const {start} = AudioBufferSourceNode.prototype;

        AudioBufferSourceNode.prototype.start = function recordAndStart(startTime) {
            const samples = this.buffer.getChannelData(0);

            window.top.audioChunks ??= [];
            window.top.audioChunks.push({
                length: samples.length,
                peak: Math.max(...samples.map(Math.abs)),
                sum: samples.reduce((total, sample) => total + sample, 0),
            });

            return start.call(this, startTime);
        };
    });

/** Resolves to `{sampleCount, peak, mean}` of what was scheduled since the last call. */
export const takeAudioSummary = async (page) => {
    const chunks = await page.evaluate(() => window.audioChunks?.splice(0) ?? []);
    const sampleCount = chunks.reduce((total, {length}) => total + length, 0);

    return {sampleCount, peak: Math.max(0, ...chunks.map(({peak}) => peak)), mean: chunks.reduce((total, {sum}) => total + sum, 0) / sampleCount};
};
