import {Image} from 'expo-image';

/** Shows the base64 `png` of a frame. expo-image keeps the previous picture until the next is decoded, so the stream does not flicker. */
export const StreamedPicture = ({png, label, style}) => (
    <Image source={{uri: `data:image/png;base64,${png}`}} accessibilityLabel={label} cachePolicy="none" contentFit="fill" style={style} />
);
