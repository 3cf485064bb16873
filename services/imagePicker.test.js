import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickImage } from './imagePicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BUFFER = new ArrayBuffer(8);

function mockPickedImage(size) {
  const image = { ...size, saveAsync: async () => ({ uri: 'file:///scaled.jpg' }) };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
  const file = { arrayBuffer: async () => JPEG_BUFFER, delete: jest.fn() };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic' }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockReturnValue(file);
  return { context, file };
}

test('returns null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage()).toBeNull();
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 1280 }],
  [{ width: 3000, height: 4000 }, { height: 1280 }],
  [{ width: 640, height: 480 }, { width: 640 }],
])('resizes %j to %j', async (size, expectedSize) => {
  const { context } = mockPickedImage(size);

  await pickImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('returns the bytes of the scaled file, and deletes that file', async () => {
  const { file } = mockPickedImage({ width: 4000, height: 3000 });

  expect(await pickImage()).toBe(JPEG_BUFFER);
  expect(File).toHaveBeenLastCalledWith('file:///scaled.jpg');
  expect(file.delete).toHaveBeenCalled();
});
