import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MONOCHROME_PALETTES} from '../../session/picture/palettes.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Grid} from '../Grid/Grid.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Section} from '../Section/Section.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';
import {Text} from '../Text/Text.js';
import {useSettingBinding} from './useSettingBinding.js';

const createStyles = () => ({
    palettes: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
    shades: {height: 28, flexDirection: 'row'},
    shade: {flex: 1},
    name: {padding: SPACING.xs},
});

const PalettePicker = ({value, onValueChange}) => {
    const {styles} = useAppTheme(createStyles);

    return (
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
};

export const PictureSection = () => {
    const {settings, bindSetting} = useSettingBinding();

    return (
        <Section title="Picture">
            <ListGroup>
                <PalettePicker {...bindSetting('monochromePalette')} />
                <SwitchRow
                    icon="invert-colors"
                    title="Colour correction"
                    description="Softer colours, as on the original screens"
                    {...bindSetting('colorCorrection')}
                />
                <SwitchRow
                    icon="fit-to-screen-outline"
                    title="Whole-number scaling"
                    description="Every pixel the same size, in a slightly smaller picture"
                    {...bindSetting('integerScaling')}
                />
                <SwitchRow
                    icon="grid"
                    title="LCD grid"
                    description="Fine lines between the pixels"
                    disabled={settings.performanceMode}
                    {...bindSetting('lcdGrid')}
                />
                <SwitchRow
                    icon="blur-linear"
                    title="Frame blending"
                    description="Steadies games that flicker"
                    disabled={settings.performanceMode}
                    {...bindSetting('frameBlending')}
                />
            </ListGroup>
        </Section>
    );
};
