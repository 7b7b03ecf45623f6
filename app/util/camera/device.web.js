import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, because the decoder is loaded again whenever its settings differ.
const overrides = { locateFile: () => decoderUrl };

/** expo-camera would fetch its decoder from a CDN. Ours is served with the app, on first use. */
export async function loadDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  // Fetched at once, since expo-camera hides a failure. A failed load is forgotten, for a retry.
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error) => {
    purgeZXingModule();
    throw error;
  });
}

/** A page cannot open the browser's site settings. */
export const openCameraSettings = null;

export const discardPickedPicture = (uri) => URL.revokeObjectURL(uri);
