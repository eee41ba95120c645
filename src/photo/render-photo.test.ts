import { createContext, runInContext } from 'node:vm';

import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import { createJpegFixture } from '@test/photo-fixtures';
import { createStampFixture } from '@test/stamp-fixtures';

import type { RenderRequest } from '@/services/photo-renderer';
import { drawStamp } from '@/stamp/draw-stamp';
import { recordPicture } from '@/stamp/record-picture';

import { renderPhoto } from './render-photo';

/** The properties that the worklets Babel plugin adds to a function. */
interface Worklet {
  __initData?: { code: string };
  __closure: Record<string, unknown>;
}

/** Copies a value into an empty context, as react-native-worklets copies it to another runtime. */
function copyToEmptyContext(value: unknown, context = createContext()): unknown {
  if (typeof value !== 'function') return structuredClone(value);
  const { __initData, __closure } = value as unknown as Worklet;
  if (__initData === undefined) throw new Error(`Not a worklet: name=${value.name}`);
  const closureEntries = Object.entries(__closure).map(
    ([name, captured]) => [name, copyToEmptyContext(captured, context)] as const,
  );
  const copy = runInContext(`(${__initData.code})`, context) as () => unknown;
  return copy.bind({ __closure: Object.fromEntries(closureEntries) });
}

async function createRenderFixture(overrides: Partial<RenderRequest> = {}) {
  const graphics = await loadNodeGraphics();
  const outputSize = overrides.outputSize ?? { width: 640, height: 480 };
  const request: RenderRequest = {
    sourceBytes: await createJpegFixture(),
    hasAlpha: false,
    exifOrientation: 1,
    outputSize,
    jpegQuality: 90,
    stampPicture: recordPicture(graphics.skia, outputSize, (canvas) =>
      drawStamp(graphics, canvas, createStampFixture(), outputSize),
    ),
    ...overrides,
  };
  return { skia: graphics.skia, request };
}

afterEach(() => jest.restoreAllMocks());

describe('renderPhoto', () => {
  it.each([
    ['at full size', {}],
    ['when it rotates and scales', { exifOrientation: 6, outputSize: { width: 240, height: 320 } }],
    ['with alpha', { hasAlpha: true }],
  ])('gives the same JPEG on a runtime without imports or globals %s', async (_, overrides) => {
    const { skia, request } = await createRenderFixture(overrides);
    const renderInEmptyContext = copyToEmptyContext(renderPhoto) as typeof renderPhoto;

    const jpeg = renderInEmptyContext(skia, request);

    expect(jpeg).not.toBeNull();
    expect(jpeg).toEqual(renderPhoto(skia, request));
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'returns null when half of the rows are missing at Orientation %i',
    async (exifOrientation) => {
      const outputSize = { width: 320, height: 320 };
      const jpeg = await createJpegFixture({ size: outputSize });
      const sourceBytes = jpeg.slice(0, jpeg.length * 0.75);
      const { skia, request } = await createRenderFixture({
        sourceBytes,
        exifOrientation,
        outputSize,
      });

      expect(renderPhoto(skia, request)).toBeNull();
    },
  );

  it.each([false, true])(
    'throws when drawing yields no pixels, as after a failed native decode, with hasAlpha=%s',
    async (hasAlpha) => {
      const { skia, request } = await createRenderFixture({ hasAlpha });
      const emptyImage = skia.Surface.Make(640, 480)?.makeImageSnapshot() ?? null;
      jest.spyOn(skia.Image, 'MakeImageFromEncoded').mockReturnValueOnce(emptyImage);

      expect(() => renderPhoto(skia, request)).toThrow('Decoding produced no pixels');
    },
  );

  it('throws when the surface cannot be allocated', async () => {
    const { skia, request } = await createRenderFixture();
    jest.spyOn(skia.Surface, 'Make').mockReturnValueOnce(null);

    expect(() => renderPhoto(skia, request)).toThrow('width=640, height=480');
  });
});
