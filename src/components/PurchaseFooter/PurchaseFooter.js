import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {STORE_UNAVAILABLE_NOTICE, useRestorePurchase} from '../../hooks/useRestorePurchase.js';
import {PURCHASE_STATUS} from '../../interfaces/purchases.js';
import {buyPro} from '../../reducers/entitlement.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';

const PENDING_NOTICE = {icon: 'clock-outline', title: 'Waiting for approval', message: 'Pro unlocks by itself as soon as the purchase is approved.'};

const styles = StyleSheet.create({
    // Restore grows only when large text puts it on a line of its own.
    restoreButton: {flexGrow: 1},
    buyButton: {flexGrow: 100},
});

export const PurchaseFooter = () => {
    const dispatch = useDispatch();
    const {purchases} = useServices();
    const {isRestoring, startRestore} = useRestorePurchase();
    const [price, setPrice] = useState(null);
    const [notice, setNotice] = useState(null);
    const [isBuying, setIsBuying] = useState(false);

    useEffect(() => {
        purchases.getPrice().then(setPrice, () => setNotice(STORE_UNAVAILABLE_NOTICE));
    }, [purchases]);

    const startPurchase = async () => {
        setIsBuying(true);

        try {
            setNotice((await dispatch(buyPro()).unwrap()) === PURCHASE_STATUS.PENDING ? PENDING_NOTICE : null);
        } catch {
            setNotice(STORE_UNAVAILABLE_NOTICE);
        }

        setIsBuying(false);
    };

    return (
        <>
            {notice && <Banner {...notice} />}
            <ButtonRow>
                <Button variant="secondary" label="Restore" isBusy={isRestoring} onPress={startRestore} style={styles.restoreButton} />
                <Button label={price ? `Buy once · ${price}` : 'Buy once'} isBusy={isBuying} onPress={startPurchase} style={styles.buyButton} />
            </ButtonRow>
        </>
    );
};
