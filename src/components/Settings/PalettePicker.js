import {StyleSheet, View} from 'react-native';
import {MONOCHROME_PALETTES} from '../../session/picture/palettes.js';
import {SPACING} from '../../theme/tokens.js';
import {Grid} from '../Grid/Grid.js';
import {ListRow} from '../ListRow/ListRow.js';
import {PreviewOption} from '../PreviewOption/PreviewOption.js';

const styles = StyleSheet.create({
    palettes: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
    shades: {height: 36, flexDirection: 'row'},
    shade: {flex: 1},
});

export const PalettePicker = ({value, onValueChange}) => (
    <View>
        <ListRow icon="palette-swatch-outline" title="Palette" description="For monochrome games" />
        <View style={styles.palettes}>
            <Grid role="radiogroup" aria-label="Palette" columnCount={3}>
                {MONOCHROME_PALETTES.map(({id, name, shades}) => (
                    <PreviewOption key={id} name={name} isSelected={id === value} onPress={() => onValueChange(id)}>
                        <View style={styles.shades}>
                            {shades.map((shade) => (
                                <View key={shade} style={[styles.shade, {backgroundColor: shade}]} />
                            ))}
                        </View>
                    </PreviewOption>
                ))}
            </Grid>
        </View>
    </View>
);
