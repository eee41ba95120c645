import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collect-licenses';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/licenses.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
