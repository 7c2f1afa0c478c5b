import type { Scenario } from './scenario';
import { ALBUM_SCENARIOS } from './scenarios/albums';
import { BACKUP_SCENARIOS } from './scenarios/backup';
import { CLOUD_SCENARIOS } from './scenarios/cloud';
import { ONBOARDING_SCENARIOS } from './scenarios/onboarding';
import { RECOVERY_SCENARIOS } from './scenarios/recovery';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { TIMELINE_SCENARIOS } from './scenarios/timeline';
import { VIEWER_SCENARIOS } from './scenarios/viewer';

export const ALL_SCENARIOS: Scenario[] = [
  ...ONBOARDING_SCENARIOS,
  ...TIMELINE_SCENARIOS,
  ...VIEWER_SCENARIOS,
  ...ALBUM_SCENARIOS,
  ...CLOUD_SCENARIOS,
  ...RECOVERY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
];
