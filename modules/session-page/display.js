const GRID_COLOR = 'rgba(0, 0, 0, 0.22)';
const MIN_GRID_SCALE = 3;

const createImageData = ({width, height, rgbaPixels}) => new ImageData(new Uint8ClampedArray(rgbaPixels.buffer, 0, rgbaPixels.byteLength), width, height);

/** `scale` is device pixels per game pixel. Lines land on whole device pixels, which avoids moiré. */
const drawGrid = (canvas, width, height, scale) => {
    const context = Object.assign(canvas, {width: Math.round(width * scale), height: Math.round(height * scale)}).getContext('2d');

    context.fillStyle = GRID_COLOR;

    for (let column = 0; column < width; column++) {
        context.fillRect(Math.round(column * scale), 0, 1, canvas.height);
    }

    for (let row = 0; row < height; row++) {
        context.fillRect(0, Math.round(row * scale), canvas.width, 1);
    }
};

/** Shows the picture on a canvas that fits the page. */
export const createDisplay = () => {
    const pictureCanvas = document.getElementById('picture');
    const gridCanvas = document.getElementById('grid');
    const context = pictureCanvas.getContext('2d', {alpha: false});
    let options = null;
    let drawnPicture = null;
    let imageData = null;

    const fitToWindow = () => {
        const {width, height, integerScaling, lcdGrid} = options;
        const largestScale = Math.min(window.innerWidth / width, window.innerHeight / height) * window.devicePixelRatio;
        const scale = integerScaling ? Math.max(1, Math.floor(largestScale)) : largestScale;

        for (const {style} of [pictureCanvas, gridCanvas]) {
            style.width = `${(width * scale) / window.devicePixelRatio}px`;
            style.height = `${(height * scale) / window.devicePixelRatio}px`;
        }

        gridCanvas.hidden = !lcdGrid || scale < MIN_GRID_SCALE;

        if (!gridCanvas.hidden) {
            drawGrid(gridCanvas, width, height, scale);
        }
    };

    const configure = (newOptions) => {
        options = newOptions;
        Object.assign(pictureCanvas, {width: options.width, height: options.height, hidden: false});
        fitToWindow();
        window.addEventListener('resize', fitToWindow);
    };

    const draw = (picture) => {
        if (drawnPicture !== picture) {
            drawnPicture = picture;
            imageData = createImageData(picture);
        }

        context.putImageData(imageData, 0, 0);
    };

    return {configure, draw};
};
