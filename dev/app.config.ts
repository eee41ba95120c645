// Expo transpiles only the config file itself. tsx lets it import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

// This project only serves JavaScript. A development build takes its native settings from the root.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
