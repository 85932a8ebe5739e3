import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {formatCount} from '../../lib/text/formatNumber.js';
import {selectGamePrintOuts} from '../../reducers/printOuts.js';
import {ListRow} from '../ListRow/ListRow.js';

export const PrintsRow = ({gameId}) => {
    const navigation = useNavigation();
    const printCount = useSelector((state) => selectGamePrintOuts(state, gameId).length);

    return (
        <ListRow
            icon="printer-outline"
            title="Prints"
            description={printCount > 0 ? formatCount(printCount, 'print') : 'Nothing printed yet'}
            onPress={() => navigation.navigate('Prints', {gameId})}
        />
    );
};
