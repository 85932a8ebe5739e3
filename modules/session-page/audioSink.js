const SAMPLE_RATE = 48000;
const VOLUME_RAMP_SECONDS = 0.02;
const RESUME_RETRY_MS = 500;

/** Web Audio output. Scheduled buffers are used because, unlike an AudioWorklet, they need no secure context. */
export const createAudioSink = () => {
    let output = null;
    let gain = 1;

    const openOutput = () => {
        const context = new AudioContext({sampleRate: SAMPLE_RATE});
        const gainNode = new GainNode(context, {gain});

        gainNode.connect(context.destination);

        return {context, gainNode, isResuming: false};
    };

    /** Never awaited: after an interruption iOS may leave the promise pending. */
    const requestResume = (pendingOutput) => {
        const clearFlag = () => {
            pendingOutput.isResuming = false;
        };

        pendingOutput.isResuming = true;
        pendingOutput.context.resume().catch(clearFlag);
        setTimeout(clearFlag, RESUME_RETRY_MS);
    };

    const getPosition = () => {
        // Lockdown Mode on iOS removes Web Audio.
        if (!window.AudioContext) {
            return null;
        }

        output ??= openOutput();

        if (output.context.state === 'running') {
            return Math.round(output.context.currentTime * SAMPLE_RATE);
        }

        if (!output.isResuming) {
            requestResume(output);
        }

        return null;
    };

    const play = (left, right, position) => {
        const buffer = output.context.createBuffer(2, left.length, SAMPLE_RATE);

        buffer.copyToChannel(left, 0);
        buffer.copyToChannel(right, 1);

        const source = new AudioBufferSourceNode(output.context, {buffer});

        source.connect(output.gainNode);
        source.start(position / SAMPLE_RATE);
    };

    const configure = ({volume, silentSwitchMutes}) => {
        // Squaring makes the slider follow loudness.
        gain = (volume / 100) ** 2;
        output?.gainNode.gain.setTargetAtTime(gain, output.context.currentTime, VOLUME_RAMP_SECONDS);

        if (navigator.audioSession) {
            navigator.audioSession.type = silentSwitchMutes ? 'ambient' : 'playback';
        }
    };

    /** After a long suspension WebKit reports a silent context as running, so each return to the foreground gets a new one. */
    const close = () => {
        output?.context.close();
        output = null;
    };

    return {sampleRate: SAMPLE_RATE, getPosition, play, configure, close};
};
