import { loadNodeGraphics } from '@dev/node/load-node-graphics';
import type { SkPicture } from '@shopify/react-native-skia';
import { getDrawnRect } from '@test/photo-assertions';
import { createStampFixture } from '@test/stamp-fixtures';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { type PropsWithChildren, type ReactElement, StrictMode } from 'react';

import { StampGraphicsContext } from './stamp-graphics-context';
import { StampOverlay } from './stamp-overlay';
import { StampedImage } from './stamped-image';

const SIZE = { width: 300, height: 400 };
const STAMP = createStampFixture({ siteName: 'Site B' });

async function renderWithFonts(element: ReactElement) {
  const graphics = await loadNodeGraphics();
  function Providers({ children }: PropsWithChildren) {
    return (
      <StrictMode>
        <StampGraphicsContext value={graphics}>{children}</StampGraphicsContext>
      </StrictMode>
    );
  }
  render(element, { wrapper: Providers });
}

function getShownPicture() {
  return (screen.getByTestId('stamp-picture').props as { picture: SkPicture }).picture;
}

function measureShownPicture() {
  return getDrawnRect(SIZE, (canvas) => canvas.drawPicture(getShownPicture()));
}

describe('StampOverlay', () => {
  it('draws nothing until the fonts are loaded', () => {
    render(<StampOverlay stamp={STAMP} size={SIZE} />);

    expect(screen.queryByTestId('stamp-picture')).toBeNull();
  });

  it("gives screen readers the stamp's lines", async () => {
    await renderWithFonts(<StampOverlay stamp={STAMP} size={SIZE} />);

    expect(
      screen.getByLabelText('Site B, 2027/01/08 16:42:07, 1100 NW 10th Ave, Portland, OR'),
    ).toBeOnTheScreen();
  });

  it.each([
    [0, { right: 291, bottom: 391 }],
    [90, { left: 9, bottom: 391 }],
    [180, { left: 9, top: 9 }],
    [270, { right: 291, top: 9 }],
  ] as const)("stays at the user's bottom right at %i°", async (orientation, expected) => {
    await renderWithFonts(<StampOverlay stamp={STAMP} size={SIZE} orientation={orientation} />);

    expect(await measureShownPicture()).toMatchObject(expected);
  });

  it('shows a changed stamp', async () => {
    await renderWithFonts(<StampOverlay stamp={STAMP} size={SIZE} />);

    screen.rerender(<StampOverlay stamp={createStampFixture({ position: 'tl' })} size={SIZE} />);

    expect(await measureShownPicture()).toMatchObject({ left: 9, top: 9 });
  });

  it('disposes the picture that it replaced', async () => {
    await renderWithFonts(<StampOverlay stamp={STAMP} size={SIZE} />);
    const replacedPicture = getShownPicture();

    screen.rerender(<StampOverlay stamp={createStampFixture()} size={SIZE} />);

    expect(() => replacedPicture.serialize()).toThrow(/deleted/);
  });
});

describe('StampedImage', () => {
  it('fits the stamp to its measured size', async () => {
    await renderWithFonts(<StampedImage source={null} stamp={STAMP} style={{ flex: 1 }} />);

    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });

    expect(await measureShownPicture()).toMatchObject({ right: 294, bottom: 194 });
  });
});
