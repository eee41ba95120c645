import licenseData from '@assets/licenses.json';

import packageJson from '../../package.json';
import { collectLicenses } from './collect-licenses';

describe('assets/licenses.json, which `npm run build:licenses` writes', () => {
  it('credits every runtime dependency in package.json', () => {
    const creditedNames = licenseData.libraries.map(({ name }) => name);
    const dependencyNames = Object.keys(packageJson.dependencies);

    expect(dependencyNames.filter((name) => !creditedNames.includes(name))).toEqual([]);
  });

  it('matches the license files of the installed packages', () => {
    expect(licenseData).toEqual(collectLicenses());
  });
});
