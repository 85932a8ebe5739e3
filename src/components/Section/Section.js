import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';
import {Heading} from '../Heading/Heading.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({section: {gap: SPACING.sm}});

export const Section = ({title, footnote, style, children}) => (
    <View style={[styles.section, style]}>
        <Heading>{title}</Heading>
        {children}
        {footnote ? (
            <Text variant="caption" color="muted">
                {footnote}
            </Text>
        ) : null}
    </View>
);
