export const arePixelsEqual = (first, second) => {
    for (let index = 0; index < first.length; index++) {
        if (first[index] !== second[index]) {
            return false;
        }
    }

    return true;
};
