import { setStringAsync } from 'expo-clipboard';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { HapticEffect, SystemUi } from '../../domain/ports/system-ui';
import { getCacheFile } from '../files/cache-files';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  mediumImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export class ExpoSystemUi implements SystemUi {
  async openBrowser(url: string): Promise<void> {
    if (Platform.OS === 'android') {
      // Without `showInRecents`, switching to an authenticator app closes the sign-in page.
      await openBrowserAsync(url, { showInRecents: true });
    } else {
      // iOS settles this promise only when the browser closes.
      void openBrowserAsync(url).catch(() => Linking.openURL(url));
    }
  }

  async closeBrowser(): Promise<void> {
    // Only the user can close an Android custom tab.
    if (Platform.OS === 'android') return;
    // iOS rejects when no browser is open.
    await dismissBrowser().catch(() => undefined);
  }

  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  }

  async copyText(text: string): Promise<void> {
    await setStringAsync(text);
  }

  /** expo-sharing takes one file, so each file gets its own sheet when the previous one closes. */
  async shareFiles(paths: string[]): Promise<void> {
    for (const file of paths.map(getCacheFile)) {
      await shareAsync(file.uri, { mimeType: file.type || undefined });
    }
  }

  playHaptic(effect: HapticEffect): void {
    // A device without a haptic engine can reject.
    HAPTIC_PLAYERS[effect]().catch(() => undefined);
  }
}
