import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {useDispatch, useSelector} from 'react-redux';
import {isThemeUnlocked} from '../../lib/pro/limits.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectEffectiveThemeId, updateSettings} from '../../reducers/settings.js';
import {THEMES} from '../../theme/themes.js';
import {Grid} from '../Grid/Grid.js';
import {PreviewOption} from '../PreviewOption/PreviewOption.js';
import {Section} from '../Section/Section.js';

const styles = StyleSheet.create({preview: {aspectRatio: 100 / 72}});

const ThemePreview = ({colors}) => (
    <View style={styles.preview}>
        <Svg width="100%" height="100%" viewBox="0 0 100 72">
            <Rect width={100} height={72} fill={colors.background} />
            <Rect x={10} y={10} width={36} height={6} rx={3} fill={colors.text} />
            <Rect x={10} y={23} width={80} height={22} rx={6} fill={colors.surface} stroke={colors.line} />
            <Circle cx={22} cy={34} r={5} fill={colors.secondAccent} />
            <Rect x={33} y={32} width={40} height={4} rx={2} fill={colors.muted} />
            <Rect x={10} y={52} width={40} height={12} rx={6} fill={colors.raised} />
            <Rect x={55} y={52} width={35} height={12} rx={6} fill={colors.accent} />
        </Svg>
    </View>
);

export const ThemeSection = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isPro = useSelector(selectIsPro);
    const themeId = useSelector(selectEffectiveThemeId);

    const renderTheme = ({id, name, colors}) => {
        const isUnlocked = isThemeUnlocked(id, isPro);

        return (
            <PreviewOption
                key={id}
                name={name}
                isSelected={id === themeId}
                isLocked={!isUnlocked}
                onPress={() => (isUnlocked ? dispatch(updateSettings({theme: id})) : navigation.navigate('Pro'))}>
                <ThemePreview colors={colors} />
            </PreviewOption>
        );
    };

    return (
        <Section title="Theme">
            <Grid role="radiogroup" aria-label="Theme" columnCount={THEMES.length}>
                {THEMES.map(renderTheme)}
            </Grid>
        </Section>
    );
};
