import {useNavigation} from '@react-navigation/native';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {Screen} from '../Screen/Screen.js';

/** What a free player sees of the Pro screen `title`. */
export const LockedScreen = ({title, subtitle, message}) => {
    const navigation = useNavigation();

    return (
        <Screen title={title} subtitle={subtitle}>
            <EmptyState icon="lock-outline" iconColor="accent" title={`${title} is part of Pro`} message={message}>
                <Button label="See Cartwheel Pro" onPress={() => navigation.navigate('Pro')} />
            </EmptyState>
        </Screen>
    );
};
