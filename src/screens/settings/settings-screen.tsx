import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FormScreen } from '../../ui/form-screen';
import { IconCircle } from '../../ui/icon-circle';
import { ListSection } from '../../ui/list/list-section';
import { ActionRow, NavigationRow, RadioRow, ValueRow } from '../../ui/list/rows';
import { TabHeader } from '../../ui/tab-header';
import { useStatusDescription } from '../backup-status/use-status-description';
import { AppBanner } from '../shell/app-banner';
import { useDemoControls } from '../shell/library-provider';
import { useApp } from '../shell/use-app';
import { useIsDemo } from '../shell/use-is-demo';
import { useOpenUrl } from '../shell/use-open-url';
import { QualitySection, ScheduleSection, ScopeSection } from './backup-sections';
import { LibrarySection } from './library-section';
import { QualityUpgradeOffer } from './quality-upgrade-offer';
import { SignOutSheet, useSignOutPrompt } from './sign-out-sheet';
import { useSettings } from './use-settings';

const THEME_OPTIONS = [
  { theme: 'system', title: 'System' },
  { theme: 'light', title: 'Light' },
  { theme: 'dark', title: 'Dark' },
] as const;

/** A build that names no repository links to a search for the project. */
const SOURCE_CODE_URL =
  process.env.EXPO_PUBLIC_SOURCE_CODE_URL ||
  'https://github.com/search?type=repositories&q=private-photo-backup';

export function SettingsScreen(): ReactElement {
  const isDemo = useIsDemo();
  const { leaveDemo } = useDemoControls();
  const signOutPrompt = useSignOutPrompt();
  return (
    <FormScreen
      isGrouped
      isAboveTabBar
      header={
        <>
          <TabHeader title="Settings" />
          <AppBanner />
        </>
      }
    >
      {!isDemo && <StatusSection />}
      <ScopeSection />
      <QualitySection />
      {!isDemo && <QualityUpgradeOffer />}
      <ScheduleSection />
      <LibrarySection />
      <ThemeSection />
      {!isDemo && <AccountSection />}
      <AboutSection />
      <ListSection>
        {isDemo ? (
          <ActionRow title="Leave demo" color="accent" onPress={leaveDemo} />
        ) : (
          <ActionRow title="Sign out" color="error" onPress={signOutPrompt.open} />
        )}
      </ListSection>
      <SignOutSheet {...signOutPrompt.sheetProps} />
    </FormScreen>
  );
}

function StatusSection(): ReactElement {
  const { icon, tone, title } = useStatusDescription();
  return (
    <ListSection>
      <NavigationRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title="Backup status"
        subtitle={title}
        onPress={() => router.push('/backup-status')}
      />
    </ListSection>
  );
}

function ThemeSection(): ReactElement {
  const { settings, setTheme } = useSettings();
  return (
    <ListSection title="Theme">
      {THEME_OPTIONS.map(({ theme, title }) => (
        <RadioRow
          key={theme}
          title={title}
          isChecked={settings.theme === theme}
          onPress={() => setTheme(theme)}
        />
      ))}
    </ListSection>
  );
}

function AccountSection(): ReactElement {
  const { login, repositoryName, repositoryUrl } = useStore(useApp().account.state);
  const openUrl = useOpenUrl();
  return (
    <ListSection title="Account">
      {login !== null && <ValueRow title="Signed in as" value={login} />}
      {repositoryName !== null && repositoryUrl !== null && (
        <NavigationRow
          title="Repository"
          value={repositoryName}
          isExternal
          onPress={() => openUrl(repositoryUrl)}
        />
      )}
    </ListSection>
  );
}

function AboutSection(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListSection title="About" footer="No ads, analytics or tracking.">
      <NavigationRow title="Source code" isExternal onPress={() => openUrl(SOURCE_CODE_URL)} />
      <NavigationRow title="Sample photo credits" onPress={() => router.push('/credits')} />
      <ValueRow title="Version" value={Constants.expoConfig?.version} />
    </ListSection>
  );
}
