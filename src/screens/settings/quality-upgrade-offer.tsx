import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../ui/format/numbers';
import { QUALITY_LABELS } from '../../ui/format/quality-labels';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/toast/toast-provider';
import { useApp } from '../shell/use-app';
import { useLiveQuery } from '../shell/use-live-query';
import { useRunAction } from '../shell/use-run-action';

export function QualityUpgradeOffer(): ReactElement | null {
  const { backup, settings } = useApp();
  const runAction = useRunAction();
  const showToast = useToast();
  const quality = useStore(settings.state, (state) => state.quality);
  const { data: upgradableCount = 0 } = useLiveQuery(backup.queryUpgradableCount());
  if (upgradableCount === 0) return null;
  const photos = formatCount(upgradableCount, 'photo');

  async function upgradeQuality(): Promise<void> {
    await backup.upgradeQuality();
    showToast(`Upgrading ${photos}`);
  }

  return (
    <Notice
      icon={Sparkles}
      tone="accent"
      message={`${photos} in your backup can be upgraded to ${QUALITY_LABELS[quality]} from this phone. Albums and favourites are kept.`}
      action={{ label: `Upgrade ${photos}`, onPress: () => runAction(upgradeQuality) }}
    />
  );
}
