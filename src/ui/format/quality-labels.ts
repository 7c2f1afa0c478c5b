import type { Quality } from '../../domain/media/quality';

export const QUALITY_LABELS: Record<Quality, string> = {
  original: 'Original',
  high: 'High quality',
  balanced: 'Balanced',
  saver: 'Space saver',
};
