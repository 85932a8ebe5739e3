import {Image} from 'expo-image';
import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext.js';

/** Shows the image at `path` in app storage. A missing file shows nothing. */
export const StoredImage = ({path, label = '', contentFit = 'contain', ...imageProps}) => {
    const {files} = useServices();
    const [uri, setUri] = useState(null);

    useEffect(() => {
        let isCurrent = true;

        files
            .getUri(path)
            .catch(() => null)
            .then((resolvedUri) => isCurrent && setUri(resolvedUri));

        return () => {
            isCurrent = false;
        };
    }, [files, path]);

    return <Image source={uri && {uri}} accessibilityLabel={label} contentFit={contentFit} cachePolicy="memory" {...imageProps} />;
};
