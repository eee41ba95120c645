import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';

import type { StampPhotoServices } from '../stamp-photo';
import type { JobRepository } from './job-repository';

export type SaveQueueServices = StampPhotoServices &
  Pick<Services, 'appState' | 'files' | 'photoLibrary' | 'system'>;

export interface QueueDependencies {
  services: SaveQueueServices;
  store: AppStore;
  repository: JobRepository;
}
