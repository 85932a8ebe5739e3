import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {Section} from '../../src/components/Section/Section.js';
import {SliderRow} from '../../src/components/SliderRow/SliderRow.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {OptionChips} from './OptionChips.js';
import {useOptions} from './useOptions.js';

const STATUS_OPTIONS = [
    {value: WATCH_STATUS.PAIRED, label: 'Paired'},
    {value: WATCH_STATUS.OUT_OF_REACH, label: 'Out of reach'},
    {value: WATCH_STATUS.NOT_INSTALLED, label: 'App not installed'},
    {value: WATCH_STATUS.NO_WATCH, label: 'No watch'},
];

export const WatchPanel = () => {
    const {watch} = useServices();
    const {values, bindOption} = useOptions(watch.options);

    return (
        <Section title="Watch">
            <OptionChips label="Watch status" options={STATUS_OPTIONS} {...bindOption('status')} />
            <ListGroup>
                <SwitchRow title="Show the watch" {...bindOption('isFaceShown')} />
                <SwitchRow title="Round screen" {...bindOption('isRound')} />
                <SwitchRow title="Wrist raised" {...bindOption('isWristRaised')} />
                <SliderRow
                    title="Bandwidth"
                    valueLabel={`${values.kilobytesPerSecond} KB/s`}
                    min={5}
                    max={200}
                    step={5}
                    {...bindOption('kilobytesPerSecond')}
                />
                <SliderRow title="Round trip" valueLabel={`${values.roundTripMs} ms`} min={10} max={600} step={10} {...bindOption('roundTripMs')} />
                <SliderRow title="Loss" valueLabel={`${values.lossPercent}%`} min={0} max={50} {...bindOption('lossPercent')} />
            </ListGroup>
        </Section>
    );
};
