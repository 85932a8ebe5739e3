import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useRestorePurchase} from '../../hooks/useRestorePurchase.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';

export const ProSection = () => {
    const navigation = useNavigation();
    const isPro = useSelector(selectIsPro);
    const {isRestoring, startRestore} = useRestorePurchase();

    return (
        <Section title="Pro">
            <ListGroup>
                <ListRow
                    icon="star-four-points-outline"
                    title="Cartwheel Pro"
                    description={isPro ? 'Unlocked. Thank you!' : 'One purchase unlocks everything'}
                    onPress={() => navigation.navigate('Pro')}
                />
                <ListRow icon="restore" title="Restore purchase" trailing={null} disabled={isRestoring} onPress={startRestore} />
            </ListGroup>
        </Section>
    );
};
