import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({texts: {gap: SPACING.xs}});

/** The state of a connection. A screen reader announces each change. */
export const StatusText = ({title, message}) => (
    <View role="status" aria-live="polite" style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title" align="center">
            {title}
        </Text>
        <Text color="muted" align="center">
            {message}
        </Text>
    </View>
);
