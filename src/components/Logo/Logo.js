import Svg, {Circle, G, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme.js';

/** Cartwheel's mark: a wheel whose spokes are a tilted D-pad. */
export const Logo = ({size}) => {
    const {colors} = useAppTheme();

    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Circle cx={50} cy={50} r={43} fill="none" stroke={colors.accent} strokeWidth={10} />
            <G transform="rotate(20 50 50)" fill={colors.text}>
                <Rect x={40} y={20} width={20} height={60} rx={5} />
                <Rect x={20} y={40} width={60} height={20} rx={5} />
            </G>
            <Circle cx={50} cy={50} r={6} fill={colors.secondAccent} />
        </Svg>
    );
};
