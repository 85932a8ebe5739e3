import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {FREE_SLOT_COUNT, SLOT_COUNT} from '../../lib/pro/limits.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {Card} from '../Card/Card.js';
import {Grid} from '../Grid/Grid.js';
import {Icon} from '../Icon/Icon.js';
import {Logo} from '../Logo/Logo.js';
import {PurchaseFooter} from '../PurchaseFooter/PurchaseFooter.js';
import {Screen} from '../Screen/Screen.js';
import {Text} from '../Text/Text.js';

const BENEFITS = [
    {icon: 'cloud-sync-outline', title: 'Cloud sync', description: 'Your saves, backed up and on your other devices'},
    {icon: 'watch', title: 'Watch play', description: 'Stream the game to your wrist and play it there'},
    {icon: 'cable-data', title: 'Link cable', description: 'Trade and battle with a friend nearby'},
    {icon: 'brain', title: 'AI Play', description: 'Watch an agent learn to explore your game'},
    {icon: 'content-save-all-outline', title: `${SLOT_COUNT} save slots`, description: `For every game, up from ${FREE_SLOT_COUNT}`},
    {icon: 'palette-outline', title: 'Every look', description: 'All 7 skins, 5 layouts and 3 themes'},
];

const styles = StyleSheet.create({
    content: {gap: SPACING.xl, marginVertical: 'auto'},
    hero: {alignItems: 'center', gap: SPACING.sm},
    benefit: {flexGrow: 1, gap: 2, padding: SPACING.md},
});

export const ProScreen = ({navigation}) => {
    const {isWide, isShort} = useWindowClass();
    const isPro = useSelector(selectIsPro);

    return (
        <Screen title="Cartwheel Pro" footer={isPro ? <Button label="Done" onPress={() => navigation.goBack()} /> : <PurchaseFooter />}>
            <View style={styles.content}>
                <View style={styles.hero}>
                    {!isShort && <Logo size={88} />}
                    <Text variant="display" align="center">
                        {isPro ? 'You have Pro' : 'Unlock everything'}
                    </Text>
                    <Text color="muted" align="center">
                        {isPro ? 'Thank you. All of this is yours to keep.' : 'One purchase. No subscription and no ads.'}
                    </Text>
                </View>
                <Grid columnCount={isWide ? 3 : 2} largeTextColumnCount={isWide ? 2 : 1}>
                    {BENEFITS.map(({icon, title, description}) => (
                        <Card key={title} style={styles.benefit}>
                            <Icon name={icon} size={28} color="secondAccent" />
                            <Text variant="strong">{title}</Text>
                            <Text variant="caption" color="muted">
                                {description}
                            </Text>
                        </Card>
                    ))}
                </Grid>
            </View>
        </Screen>
    );
};
