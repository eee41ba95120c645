import { DEVICE_ORIENTATIONS } from '@/core/geometry';

import { fakePhoneSchema, type FakePhoneState } from '../fake-phone';
import { SAMPLE_LOCATIONS } from '../sample-locations';

const { shape } = fakePhoneSchema;

/** The options of each control, by group. A control has the name of its URL parameter. */
export const CONTROL_GROUPS: Record<string, Partial<Record<keyof FakePhoneState, string[]>>> = {
  Camera: {
    orientation: DEVICE_ORIENTATIONS.map(String),
    tilt: shape.tilt.unwrap().options,
    scene: shape.scene.unwrap().options,
    camera: shape.camera.unwrap().options,
  },
  Location: {
    position: [...Object.keys(SAMPLE_LOCATIONS), 'none'],
    accuracyM: ['5', '50', '150'],
    network: shape.network.unwrap().options,
  },
  Permissions: {
    cameraPermission: shape.cameraPermission.unwrap().options,
    locationAccess: shape.locationAccess.unwrap().options,
    libraryAccess: shape.libraryAccess.unwrap().options,
    promptAnswer: shape.promptAnswer.unwrap().options,
  },
  Phone: {
    language: ['en-US', 'en-GB', 'ja-JP', 'zh-Hans-CN', 'ko-KR', 'de-DE'],
    timeZone: ['America/Los_Angeles', 'Europe/London', 'Asia/Shanghai', 'Asia/Seoul', 'Asia/Tokyo'],
    store: shape.store.unwrap().options,
    storage: shape.storage.unwrap().options,
    database: shape.database.unwrap().options,
    picker: shape.picker.unwrap().options,
    vendor: shape.vendor.unwrap().options,
    appState: shape.appState.unwrap().options,
  },
};
