import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {ListRow} from '../../src/components/ListRow/ListRow.js';
import {Section} from '../../src/components/Section/Section.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {PURCHASE_STATUS} from '../../src/interfaces/purchases.js';
import {OptionChips} from './OptionChips.js';
import {useOptions} from './useOptions.js';

const OUTCOME_OPTIONS = [
    {value: PURCHASE_STATUS.PURCHASED, label: 'Succeeds'},
    {value: PURCHASE_STATUS.CANCELLED, label: 'Is cancelled'},
    {value: PURCHASE_STATUS.PENDING, label: 'Is pending'},
];

export const StorePanel = () => {
    const {purchases} = useServices();
    const {values, bindOption} = useOptions(purchases.options);

    return (
        <Section title="Store: next purchase">
            <OptionChips label="Next purchase" options={OUTCOME_OPTIONS} {...bindOption('nextOutcome')} />
            <ListGroup>
                <SwitchRow title="Store reachable" {...bindOption('isStoreReachable')} />
                <ListRow title="Approve purchase" disabled={!values.isStoreReachable} onPress={purchases.approvePurchase} />
                <ListRow title="Refund purchase" disabled={!values.isStoreReachable} onPress={purchases.refundPurchase} />
            </ListGroup>
        </Section>
    );
};
