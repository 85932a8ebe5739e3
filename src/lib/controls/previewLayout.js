/** Returns the part of `layout` below `cropTop`, scaled down to fit `size`. */
export const createPreviewLayout = (layout, cropTop, size) => {
    const croppedHeight = layout.height - cropTop;
    const scale = Math.min(size.width / layout.width, size.height / croppedHeight, 1);
    const scaleRect = (rect) => ({...rect, x: rect.x * scale, y: (rect.y - cropTop) * scale, width: rect.width * scale, height: rect.height * scale});

    return {
        scale,
        width: layout.width * scale,
        height: croppedHeight * scale,
        orientation: layout.orientation,
        bezelRect: scaleRect(layout.bezelRect),
        pictureRect: scaleRect(layout.pictureRect),
        controls: layout.controls.map(scaleRect),
    };
};
