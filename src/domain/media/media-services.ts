import type { Services } from '../ports/services';

export type MediaServices = Pick<Services, 'clock' | 'fileStore' | 'imageProcessor'>;
