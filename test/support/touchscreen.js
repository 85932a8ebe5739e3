export const getLocatorCenter = async (locator) => {
    const {x, y, width, height} = await locator.boundingBox();

    return {x: x + width / 2, y: y + height / 2};
};

/** Several fingers on `page`, each with a numeric `id`. Playwright's own touchscreen can only tap. */
export const createTouchscreen = async (page) => {
    const devTools = await page.context().newCDPSession(page);
    const touchPoints = new Map();

    const dispatchTouch = async (type, id, locator) => {
        touchPoints.set(id, {id, ...(await getLocatorCenter(locator))});
        await devTools.send('Input.dispatchTouchEvent', {type, touchPoints: [...touchPoints.values()]});
    };

    const liftFinger = async (id) => {
        await devTools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [touchPoints.get(id)]});
        touchPoints.delete(id);
    };

    return {
        pressFinger: (id, locator) => dispatchTouch('touchStart', id, locator),
        slideFinger: (id, locator) => dispatchTouch('touchMove', id, locator),
        liftFinger,
    };
};
