import {AxeBuilder} from '@axe-core/playwright';
import {SCREEN_TOURS} from '../support/screenTour.js';
import {expect, test} from './fixtures.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const findViolations = async (page) => {
    const {violations} = await new AxeBuilder({page}).setLegacyMode().options({iframes: false}).withTags(WCAG_TAGS).analyze();

    return violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
    test(`every ${tourName} screen meets WCAG 2.1 AA`, async ({app}) => {
        // Polling waits out transitions, during which contrast is lower.
        await runTour(app, (screenName) => expect.poll(() => findViolations(app.page), {message: screenName}).toEqual([]));
    });
}
