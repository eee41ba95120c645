import { Asset } from 'expo-asset';
import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import roofImage from '@assets/images/roof.jpg';
import skylineImage from '@assets/images/skyline.jpg';
import streetImage from '@assets/images/street.jpg';

import type { CameraSettings, ImageSensor } from '../camera-fake';
import type { FakePhone, FakePhoneState } from '../fake-phone';

const SCENE_IMAGES = { roof: roofImage, street: streetImage, skyline: skylineImage };
/** The front camera faces another scene. */
const FRONT_SCENES = { roof: 'street', street: 'skyline', skyline: 'roof' } as const;
const PHOTO_LONG_EDGE_PX = 4032;
const LIVE_SIZE = { width: 900, height: 1200 };
const MAX_ZOOM_FACTOR = 8;

type Framing = Pick<FakePhoneState, 'scene' | 'orientation'> &
  Pick<CameraSettings, 'facing' | 'zoom'>;

async function drawUprightScene(framing: Framing, longEdgePx: number): Promise<OffscreenCanvas> {
  const { scene, orientation, facing, zoom } = framing;
  const image = new Image();
  image.src = Asset.fromModule(SCENE_IMAGES[facing === 'back' ? scene : FRONT_SCENES[scene]]).uri;
  await image.decode();

  const shortEdgePx = (longEdgePx * 3) / 4;
  const canvas =
    orientation % 180 === 0
      ? new OffscreenCanvas(shortEdgePx, longEdgePx)
      : new OffscreenCanvas(longEdgePx, shortEdgePx);
  const coverScale = Math.max(canvas.width / image.width, canvas.height / image.height);
  const scale = coverScale * MAX_ZOOM_FACTOR ** zoom;
  const context = canvas.getContext('2d');
  context?.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height / 2);
  context?.drawImage(image, -image.width / 2, -image.height / 2);
  return canvas;
}

/** Returns a portrait frame that shows `scene` rotated clockwise by `degrees`. */
function drawPortraitFrame(scene: OffscreenCanvas, degrees: number): OffscreenCanvas {
  const { width, height } = scene;
  const frame = new OffscreenCanvas(Math.min(width, height), Math.max(width, height));
  const center = new DOMMatrix().translate(frame.width / 2, frame.height / 2);
  const context = frame.getContext('2d');
  context?.setTransform(center.rotate(degrees));
  context?.drawImage(scene, -width / 2, -height / 2);
  return frame;
}

/** Shows a sample photograph and captures it at 12 MP. */
export function createSceneSensor(phone: FakePhone): ImageSensor {
  function LiveImage({ facing, zoom }: CameraSettings): ReactNode {
    const { scene, orientation } = useStore(phone);
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      void drawUprightScene({ scene, orientation, facing, zoom }, LIVE_SIZE.height).then(
        (uprightScene) => {
          const frame = drawPortraitFrame(uprightScene, orientation);
          canvasRef.current?.getContext('2d')?.drawImage(frame, 0, 0);
        },
      );
    }, [scene, orientation, facing, zoom]);

    return <canvas ref={canvasRef} {...LIVE_SIZE} style={{ width: '100%', height: '100%' }} />;
  }

  async function captureJpeg(settings: CameraSettings): Promise<Uint8Array> {
    const { scene, orientation, tilt } = phone.getState();
    let canvas = await drawUprightScene({ scene, orientation, ...settings }, PHOTO_LONG_EDGE_PX);
    if (tilt === 'flat') {
      canvas = drawPortraitFrame(canvas, settings.facing === 'back' ? orientation : -orientation);
    }
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return new Uint8Array(await blob.arrayBuffer());
  }

  return { LiveImage, captureJpeg };
}
