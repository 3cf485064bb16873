import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** These keep a photograph well below the server's limit of 2 MiB. */
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

/**
 * Lets the user choose a picture, and scales it down.
 *
 * @returns {Promise<ArrayBuffer | null>} The JPEG, or null if the picker was cancelled.
 */
export async function pickImage() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) {
    return null;
  }
  // The picker may report a size of 0, so the size is read from the decoded image.
  const originalImage = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const scaledImage = await ImageManipulator.manipulate(originalImage)
    .resize(calculateTargetSize(originalImage))
    .renderAsync();
  const { uri } = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const file = new File(uri);
  try {
    return await file.arrayBuffer();
  } finally {
    file.delete();
  }
}

/** Bounds the longer side. `resize` derives the other from the aspect ratio. */
function calculateTargetSize({ width, height }) {
  return width >= height
    ? { width: Math.min(width, MAX_SIDE_PIXELS) }
    : { height: Math.min(height, MAX_SIDE_PIXELS) };
}
