import {Pressable, StyleSheet} from 'react-native';

const styles = StyleSheet.create({
    pressed: {opacity: 0.72, transform: [{scale: 0.985}]},
    disabled: {opacity: 0.45},
});

/** A Pressable with the app's pressed and disabled looks. */
export const Touchable = ({style, disabled, role = 'button', ...pressableProps}) => (
    <Pressable role={role} disabled={disabled} style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]} {...pressableProps} />
);
