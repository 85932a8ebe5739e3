/** The button bits of the `joypad` variable on both systems. They match the core's `setInput` mask. */
export const BUTTON_CONSTANTS = ['A', 'B', 'SELECT', 'START', 'RIGHT', 'LEFT', 'UP', 'DOWN', 'R', 'L']
    .map((name, bit) => `PAD_${name} = 1 << ${bit}`)
    .join('\n');

/** Returns source that includes each binary, word-aligned, between the labels `name` and `name.end`. */
export const includeBinaries = (binaries) =>
    Object.keys(binaries)
        .map((name) => `align 4\n${name}: incbin ${name}\n.end:`)
        .join('\n');
