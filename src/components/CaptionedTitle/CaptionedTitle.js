import {View} from 'react-native';
import {Text} from '../Text/Text.js';

/** The text of a row or a card: `title` above an optional muted `caption`. */
export const CaptionedTitle = ({title, titleColor, caption, style}) => (
    <View style={style}>
        <Text variant="strong" color={titleColor}>
            {title}
        </Text>
        {caption ? (
            <Text variant="caption" color="muted">
                {caption}
            </Text>
        ) : null}
    </View>
);
