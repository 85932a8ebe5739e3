import {Children, Fragment} from 'react';
import {Divider} from 'react-native-paper';
import {Card} from '../Card/Card.js';

/** A card of rows with a hairline between them. */
export const ListGroup = ({children, ...cardProps}) => (
    <Card {...cardProps}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);
