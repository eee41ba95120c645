import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/ui/list-section';

import { AboutPage } from './about-page';
import { DisclosureRow } from './disclosure-row';

/** A topic about a control has that control's icon. */
const TOPICS = [
  { section: 'camera', name: 'shooting', icon: 'camera-outline' },
  { section: 'camera', name: 'zoom', icon: 'magnify-plus-outline' },
  { section: 'camera', name: 'keepShooting', icon: 'camera-burst' },
  { section: 'camera', name: 'unsaved', icon: 'alert-circle-outline' },
  { section: 'stamp', name: 'stamp', icon: 'cog-outline' },
  { section: 'stamp', name: 'customLine', icon: 'format-text' },
  { section: 'stamp', name: 'address', icon: 'home-map-marker' },
  { section: 'stamp', name: 'noAddress', icon: 'crosshairs-question' },
  { section: 'sites', name: 'sites', icon: 'map-marker-outline' },
  { section: 'sites', name: 'wrongSite', icon: 'map-marker-alert-outline' },
  { section: 'library', name: 'retroStamp', icon: 'image-plus-outline' },
  { section: 'library', name: 'report', icon: 'file-document-outline' },
  { section: 'app', name: 'plus', icon: 'star-outline' },
  { section: 'app', name: 'language', icon: 'translate' },
] as const;

const SECTIONS = [...new Set(TOPICS.map(({ section }) => section))];

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AboutPage title={t('help.title')}>
      {SECTIONS.map((section) => (
        <ListSection key={section} title={t(`help.sections.${section}`)}>
          {TOPICS.filter((topic) => topic.section === section).map(({ name, icon }) => (
            <DisclosureRow
              key={name}
              icon={icon}
              title={t(`help.topics.${name}.title`)}
              body={t(`help.topics.${name}.body`)}
            />
          ))}
        </ListSection>
      ))}
    </AboutPage>
  );
}
