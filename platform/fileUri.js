const FILE_SCHEME = 'file://';

export const encodeFileUri = (absolutePath) => FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');

/** Returns the path of a file URI, or any other `uri` unchanged. blob-util takes paths and Android content URIs, but does not percent-decode a file URI. */
export const decodeFileUri = (uri) => (uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri);
