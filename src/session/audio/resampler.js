const HISTORY_LENGTH = 3;
const INT16_SCALE = 1 / 32768;

/** Resamples one channel of interleaved 16-bit stereo to floats, by Catmull-Rom interpolation that is continuous across calls. */
export const createResampler = (channelIndex) => {
    const history = new Float32Array(HISTORY_LENGTH);
    const phase = new Float64Array(1);

    /** `step` is input samples per output sample. Writes to `output` from `outputOffset`, and returns the end offset. */
    const resample = (samples, step, output, outputOffset) => {
        // Unless these start as plain reads of typed arrays, V8 allocates a number for each sample.
        let previous = history[0];
        let start = history[1];
        let end = history[2];
        let outputIndex = outputOffset | 0;
        let position = phase[0];

        for (let index = channelIndex; index < samples.length; index += 2) {
            const next = samples[index] * INT16_SCALE;
            const linear = end - previous;
            const quadratic = 2 * previous - 5 * start + 4 * end - next;
            const cubic = 3 * (start - end) + next - previous;

            for (; position < 1; position += step) {
                output[outputIndex++] = start + 0.5 * position * (linear + position * (quadratic + position * cubic));
            }

            position -= 1;
            previous = start;
            start = end;
            end = next;
        }

        history[0] = previous;
        history[1] = start;
        history[2] = end;
        phase[0] = position;

        return outputIndex;
    };

    return {resample};
};
