/** Runs generators in order, a few steps at a time, so that long work delays no frame. */
export const createIdleQueue = (getTime) => {
    const tasks = [];

    const runNextStep = () => {
        const [{steps, resolve, reject}] = tasks;

        try {
            const {done, value} = steps.next();

            if (done) {
                tasks.shift();
                resolve(value);
            }
        } catch (error) {
            tasks.shift();
            reject(error);
        }
    };

    const runUntil = (deadline) => {
        while (tasks.length > 0 && getTime() < deadline) {
            runNextStep();
        }
    };

    return {
        /** Each resolves to the result of the generator `steps`. An urgent task goes ahead of the others. */
        addTask: (steps) => new Promise((resolve, reject) => tasks.push({steps, resolve, reject})),
        addUrgentTask: (steps) => new Promise((resolve, reject) => tasks.unshift({steps, resolve, reject})),
        hasTasks: () => tasks.length > 0,
        runUntil,
        flush: () => runUntil(Infinity),
    };
};
