import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PermissionsAndroid } from 'react-native';

import { setFreeDiskSpace } from '@test/set-free-disk-space';
import { setPlatform } from '@test/set-platform';

import { imageConverter } from './image-converter';
import { photoLibrary } from './photo-library';
import { createPhotoPicker } from './photo-picker';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///mock/document/outputs/a.jpg';
const TEMPORARY_URI_PATTERN = /^file:\/\/\/mock\/cache\/temporary\//;
const requestAndroidPermission = jest.fn();

/** The file's content is its name. */
function createFile(fileName: string) {
  const file = new File(Paths.cache, fileName);
  file.write(fileName);
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  requestAndroidPermission.mockResolvedValue('denied');
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(requestAndroidPermission);
});

afterEach(() => jest.restoreAllMocks());

describe('photoLibrary', () => {
  const createAsset = jest.spyOn(Asset, 'create');

  beforeEach(() => {
    createAsset.mockResolvedValue({ id: 'asset-1' } as never);
    jest
      .mocked(requestPermissionsAsync)
      .mockImplementation((isWriteOnly) => Promise.resolve({ granted: isWriteOnly } as never));
  });

  it('add-only save: succeeds on iOS with read access denied, and shows no read prompt', async () => {
    expect(await photoLibrary.addPhoto(PHOTO_URI)).toBe('asset-1');
    expect(jest.mocked(requestPermissionsAsync).mock.calls).toEqual([[true, []]]);
    expect(createAsset.mock.calls).toEqual([[PHOTO_URI]]);
  });

  it('add-only save: shows no prompt on Android 11', async () => {
    setPlatform('android', 30);
    expect(await photoLibrary.addPhoto(PHOTO_URI)).toBe('asset-1');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    expect(requestAndroidPermission).not.toHaveBeenCalled();
  });

  it('add-only save: requests only the write permission on Android 10', async () => {
    setPlatform('android', 29);
    requestAndroidPermission.mockResolvedValue('granted');
    expect(await photoLibrary.addPhoto(PHOTO_URI)).toBe('asset-1');
    expect(requestAndroidPermission.mock.calls).toEqual([
      ['android.permission.WRITE_EXTERNAL_STORAGE'],
    ]);
  });

  it.each(['ios', 'android'] as const)('rejects when access is refused on %s', async (os) => {
    setPlatform(os, 29);
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await expect(photoLibrary.addPhoto(PHOTO_URI)).rejects.toMatchObject({ code: 'libraryDenied' });
  });

  it.each([
    [0, 'storageFull'],
    [5_000_000_000, 'libraryWriteFailed'],
  ])('classifies a failed save with %i free bytes as %s', async (freeByteCount, code) => {
    setFreeDiskSpace(freeByteCount);
    createAsset.mockRejectedValue(new Error('Could not create asset'));
    await expect(photoLibrary.addPhoto(PHOTO_URI)).rejects.toMatchObject({ code });
  });
});

describe('photoPicker', () => {
  const launchPicker = jest.mocked(launchImageLibraryAsync);

  function setPickedFiles(result: File | File[] | null) {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result } as never);
  }

  beforeEach(() => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    setPickedFiles(null);
  });

  it.each(['photoLibrary', 'files'] as const)(
    'returns no photos when %s is cancelled',
    async (source) => {
      expect(await createPhotoPicker().pickPhotos(source, 5)).toEqual([]);
    },
  );

  it('requests unmodified bytes from the library', async () => {
    await createPhotoPicker().pickPhotos('photoLibrary', 5);
    expect(launchPicker.mock.lastCall).toMatchObject([
      {
        quality: 1,
        allowsEditing: false,
        preferredAssetRepresentationMode: 'current',
        selectionLimit: 5,
      },
    ]);
  });

  it("returns a library photo in the temporary directory, with the original's name", async () => {
    const assets = [{ uri: createFile('copy.heic').uri, fileName: 'IMG_1.HEIC' }];
    launchPicker.mockResolvedValue({ assets } as never);
    const [photo] = await createPhotoPicker().pickPhotos('photoLibrary', 1);
    expect(photo?.uri).toMatch(TEMPORARY_URI_PATTERN);
    expect(photo?.fileName).toBe('IMG_1.HEIC');
  });

  it('copies a picked file and leaves the original', async () => {
    setPickedFiles(createFile('original.jpg'));
    const [photo] = await createPhotoPicker().pickPhotos('files', 1);
    expect(photo?.uri).toMatch(TEMPORARY_URI_PATTERN);
    expect(new File(Paths.cache, 'original.jpg').textSync()).toBe('original.jpg');
  });

  it('returns the first maxCount picked files', async () => {
    setPickedFiles(['1.jpg', '2.jpg', '3.jpg'].map(createFile));
    const photos = await createPhotoPicker().pickPhotos('files', 2);
    expect(photos.map(({ uri }) => new File(uri).textSync())).toEqual(['1.jpg', '2.jpg']);
  });

  it('picks a file on Android even if the media location permission is refused', async () => {
    setPlatform('android');
    setPickedFiles(createFile('original.jpg'));
    expect(await createPhotoPicker().pickPhotos('files', 1)).toHaveLength(1);
    expect(requestAndroidPermission).toHaveBeenCalledWith(
      'android.permission.ACCESS_MEDIA_LOCATION',
    );
  });

  it('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('Failed to read image'));
    await expect(createPhotoPicker().pickPhotos('photoLibrary', 1)).rejects.toMatchObject({
      code: 'pickerFailed',
    });
  });
});

describe('imageConverter', () => {
  const OPTIONS = { maxLongEdgePx: 2048, jpegQuality: 85 };

  function mockManipulator(width: number, height: number) {
    const result = { uri: createFile('converted.jpg').uri, width: 20, height: 10 };
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn().mockResolvedValue(result),
    };
    const context = {
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: jest.fn().mockResolvedValue(image),
    };
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
    return { context, image };
  }

  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 1536, []],
  ])('limits the long edge of %ix%i without upscaling', async (width, height, expectedCalls) => {
    const { context } = mockManipulator(width, height);
    await imageConverter.convertToJpeg(PHOTO_URI, OPTIONS);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('saves a JPEG of the given quality in the temporary directory', async () => {
    const { image } = mockManipulator(20, 10);
    const { uri, size } = await imageConverter.convertToJpeg(PHOTO_URI, OPTIONS);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(uri).toMatch(TEMPORARY_URI_PATTERN);
    expect(size).toEqual({ width: 20, height: 10 });
  });

  it('releases the native objects when the save fails', async () => {
    const { context, image } = mockManipulator(20, 10);
    image.saveAsync.mockRejectedValue(new Error('I/O error'));
    await expect(imageConverter.convertToJpeg(PHOTO_URI, OPTIONS)).rejects.toThrow('saveJpeg');
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  it('rejects a file that the OS cannot decode', async () => {
    mockManipulator(20, 10).context.renderAsync.mockRejectedValue(new Error('Could not load'));
    await expect(imageConverter.convertToJpeg(PHOTO_URI, OPTIONS)).rejects.toMatchObject({
      code: 'photoUnsupported',
    });
  });
});
