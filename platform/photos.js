import {Asset, requestPermissionsAsync} from 'expo-media-library';

const IS_ADD_ONLY = true;

export const createPhotos = ({files}) => ({
    requestPermission: async () => (await requestPermissionsAsync(IS_ADD_ONLY)).granted,
    // The legacy `saveToLibraryAsync` re-encodes the image on iOS. `Asset.create` adds the file itself.
    addImage: async (path) => {
        await Asset.create(await files.getUri(path));
    },
});
