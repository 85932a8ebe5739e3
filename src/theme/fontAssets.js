import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import outfitBold from '../../assets/fonts/Outfit-Bold.ttf';
import outfitRegular from '../../assets/fonts/Outfit-Regular.ttf';
import outfitSemiBold from '../../assets/fonts/Outfit-SemiBold.ttf';
import {FONT} from './tokens.js';

export const FONT_ASSETS = {[FONT.regular]: outfitRegular, [FONT.semibold]: outfitSemiBold, [FONT.bold]: outfitBold, MaterialDesignIcons: iconFont};
