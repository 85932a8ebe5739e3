import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeResult} from '../../lib/importing/describeResults.js';
import {SPACING} from '../../theme/tokens.js';
import {TONES} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {Icon} from '../Icon/Icon.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {Text} from '../Text/Text.js';

// A zip may give 1,000 results, which would take too long to mount at once.
const PAGE_LENGTH = 50;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    icon: {marginTop: SPACING.sm},
    texts: {flex: 1, gap: 2},
});

const ImportResultRow = ({result}) => {
    const {tone, title, message} = describeResult(result);
    const fileName = result.fileName || 'Shared file';

    return (
        <View role="listitem" accessible style={styles.row}>
            <Icon name={TONES[tone].icon} color={TONES[tone].color} style={styles.icon} />
            <View style={styles.texts}>
                <Text variant="caption" color="muted" numberOfLines={2}>
                    {result.archiveName ? `${fileName} · in ${result.archiveName}` : fileName}
                </Text>
                <Text variant="strong">{title}</Text>
                {message ? <Text variant="caption">{message}</Text> : null}
            </View>
        </View>
    );
};

/** One line per file, with the failures first. */
export const ImportResultList = ({results}) => {
    const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
    const orderedResults = [...results.filter(({status}) => status === 'failed'), ...results.filter(({status}) => status !== 'failed')];

    return (
        <>
            <ListGroup role="list">
                {orderedResults.slice(0, visibleCount).map((result, index) => (
                    <ImportResultRow key={index} result={result} />
                ))}
            </ListGroup>
            {results.length > visibleCount && <Button variant="secondary" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)} />}
        </>
    );
};
