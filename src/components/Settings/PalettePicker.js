import {StyleSheet, View} from 'react-native';
import {MONOCHROME_PALETTES} from '../../session/picture/palettes.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Grid} from '../Grid/Grid.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    palettes: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
    shades: {height: 28, flexDirection: 'row'},
    shade: {flex: 1},
    name: {padding: SPACING.xs},
});

export const PalettePicker = ({value, onValueChange}) => (
    <View>
        <ListRow icon="palette-swatch-outline" title="Palette" description="For monochrome games" />
        <View style={styles.palettes}>
            <Grid role="radiogroup" aria-label="Palette" columnCount={3} gap={SPACING.sm}>
                {MONOCHROME_PALETTES.map(({id, name, shades}) => (
                    <Card key={id} role="radio" aria-checked={id === value} isSelected={id === value} onPress={() => onValueChange(id)}>
                        <View style={styles.shades}>
                            {shades.map((shade) => (
                                <View key={shade} style={[styles.shade, {backgroundColor: shade}]} />
                            ))}
                        </View>
                        <Text variant="label" align="center" color={id === value ? 'accent' : 'text'} style={styles.name}>
                            {name}
                        </Text>
                    </Card>
                ))}
            </Grid>
        </View>
    </View>
);
