import { downscalePhoto } from './photoFiles';

interface Size {
  width: number;
  height: number;
}

const mockDecode = jest.fn<Size, []>();

jest.mock('expo-image-manipulator', () => {
  function createImage(size: Size) {
    return { ...size, release: jest.fn(), saveAsync: async () => ({ ...size, uri: 'file:///downscaled' }) };
  }
  function createContext(size: Size): object {
    return {
      resize: ({ width, height }: Partial<Size>) => {
        const scale = width ? width / size.width : Number(height) / size.height;
        return createContext({ width: Math.round(size.width * scale), height: Math.round(size.height * scale) });
      },
      renderAsync: async () => createImage(size),
      release: jest.fn(),
    };
  }
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: {
      manipulate: (source: string | Size) => createContext(typeof source === 'string' ? mockDecode() : source),
    },
  };
});

const SOURCE = { uri: 'file:///original', width: 4000, height: 3000 };

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('a photo that decodes to %ix%i becomes %p', async (width, height, expectedSize) => {
  mockDecode.mockReturnValue({ width, height });

  expect(await downscalePhoto(SOURCE)).toMatchObject(expectedSize);
});

test.each([
  ['image/heic', 'image/jpeg'],
  [undefined, 'image/jpeg'],
  ['image/png', 'image/png'],
])('a photo of type %s is uploaded as %s', async (mimeType, expectedType) => {
  mockDecode.mockReturnValue(SOURCE);

  expect((await downscalePhoto({ ...SOURCE, mimeType })).type).toBe(expectedType);
});

test('a photo that the device cannot decode is uploaded unchanged', async () => {
  mockDecode.mockImplementation(() => {
    throw new Error('unsupported format');
  });

  const photo = await downscalePhoto({ ...SOURCE, mimeType: 'image/avif' });

  expect(photo).toMatchObject({ uri: SOURCE.uri, type: 'image/avif' });
});
