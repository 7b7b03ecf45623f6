import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, because the decoder is loaded again whenever its settings differ.
const overrides = { locateFile: () => decoderUrl };

/** expo-camera would fetch its decoder from a CDN. Ours is served with the app, on first use. */
export async function loadDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

/** A page cannot open the browser's site settings. */
export const openCameraSettings = null;

export const discardPickedPicture = (uri) => URL.revokeObjectURL(uri);
