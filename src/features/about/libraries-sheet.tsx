import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableList } from '@/ui/searchable-list';
import { Sheet } from '@/ui/sheet';
import licenseData from '@assets/licenses.json';

import { DisclosureRow } from './disclosure-row';

const LIBRARIES = licenseData.libraries.map((library) => ({ ...library, id: library.name }));

type Library = (typeof LIBRARIES)[number];

function getSearchTexts({ name, license }: Library): string[] {
  return [name, license];
}

export function LibrariesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function getLicenseText({ license, textIndexes }: Library): string {
    if (textIndexes.length === 0) return t('licenses.noLicenseFile', { license });
    return textIndexes.map((index) => licenseData.texts[index]).join('\n');
  }

  return (
    <Sheet title={t('licenses.software')} onClose={onClose}>
      <SearchableList
        items={LIBRARIES}
        getSearchTexts={getSearchTexts}
        searchLabel={t('licenses.search')}
        renderRow={(library) => (
          <DisclosureRow
            title={library.name}
            description={library.license}
            body={getLicenseText(library)}
          />
        )}
      />
    </Sheet>
  );
}
