import type { Language } from '@/core/language';

import { adsMessages } from './messages/ads';
import { batchMessages } from './messages/batch';
import { captureMessages } from './messages/capture';
import { commonMessages } from './messages/common';
import { customLineMessages } from './messages/custom-line';
import { errorsMessages } from './messages/errors';
import { fieldsMessages } from './messages/fields';
import { firstLaunchMessages } from './messages/first-launch';
import { helpMessages } from './messages/help';
import { licensesMessages } from './messages/licenses';
import { locationMessages } from './messages/location';
import { plusMessages } from './messages/plus';
import { presetsMessages } from './messages/presets';
import { previewMessages } from './messages/preview';
import { privacyMessages } from './messages/privacy';
import { reportMessages } from './messages/report';
import { retroStampMessages } from './messages/retro-stamp';
import { settingsMessages } from './messages/settings';
import { shellMessages } from './messages/shell';
import { unsavedMessages } from './messages/unsaved';

const MESSAGE_GROUPS = {
  ads: adsMessages,
  batch: batchMessages,
  capture: captureMessages,
  common: commonMessages,
  customLine: customLineMessages,
  errors: errorsMessages,
  fields: fieldsMessages,
  firstLaunch: firstLaunchMessages,
  help: helpMessages,
  licenses: licensesMessages,
  location: locationMessages,
  plus: plusMessages,
  presets: presetsMessages,
  preview: previewMessages,
  privacy: privacyMessages,
  report: reportMessages,
  retroStamp: retroStampMessages,
  settings: settingsMessages,
  shell: shellMessages,
  unsaved: unsavedMessages,
};

type MessageGroups = typeof MESSAGE_GROUPS;

export type Messages = { [Name in keyof MessageGroups]: MessageGroups[Name][Language] };

export function getMessages(language: Language): Messages {
  const entries = Object.entries(MESSAGE_GROUPS).map(([name, group]) => [name, group[language]]);
  return Object.fromEntries(entries) as Messages;
}
