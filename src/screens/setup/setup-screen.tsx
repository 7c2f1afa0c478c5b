import { useIsFocused } from 'expo-router';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { SetupState } from '../../domain/account/repository-setup';
import type { Failure } from '../../domain/failure';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { IconCircle } from '../../ui/icon-circle';
import { PageTitle } from '../../ui/page-title';
import { spacing } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { SignOutSheet, useSignOutPrompt } from '../settings/sign-out-sheet';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { useOpenUrl } from '../shell/use-open-url';
import { SetupStep, type StepStatus } from './setup-step';

const TITLE = 'Setting up your library';
const MIN_HEIGHT_FOR_INTRODUCTION = 780;

const STEP_INDEXES: Record<SetupState['step'], number> = {
  find: 0,
  create: 1,
  prepare: 2,
  done: 3,
};

function getStepStatus(index: number, { step, failure }: SetupState): StepStatus {
  if (index < STEP_INDEXES[step]) return 'done';
  if (index > STEP_INDEXES[step]) return 'waiting';
  return failure ? 'failed' : 'running';
}

export function SetupScreen(): ReactElement {
  const { repositorySetup, services } = useApp();
  const state = useStore(repositorySetup.state);
  const failureMessage = state.failure && describeFailure(state.failure, services.clock);
  const labels = [
    'Finding your repository',
    state.isExisting ? 'Found photo-library' : 'Creating photo-library',
    'Preparing your library',
  ];
  useAnnouncement(failureMessage);

  // Focus also returns here after "Sign in again". useFocusEffect does not fire on a screen that
  // a guard has redirected to.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void repositorySetup.run();
  }, [isFocused, repositorySetup]);

  return (
    <FormScreen
      footer={
        state.failure && (
          <FailureActions failure={state.failure} repositoryUrl={state.repositoryUrl} />
        )
      }
    >
      <SetupIntroduction />
      {labels.map((label, index) => (
        <SetupStep
          key={label}
          label={label}
          status={getStepStatus(index, state)}
          failureMessage={failureMessage}
        />
      ))}
    </FormScreen>
  );
}

/** On a short screen it is only the title, so that a failure shows above the footer. */
function SetupIntroduction(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_HEIGHT_FOR_INTRODUCTION) return <PageTitle title={TITLE} />;
  return (
    <View style={styles.introduction}>
      <IconCircle icon={FolderLock} tone="accent" isLarge />
      <PageTitle title={TITLE} message="It lives in a private repository in your GitHub account." />
    </View>
  );
}

interface FailureActionsProps {
  failure: Failure;
  repositoryUrl: string | null;
}

function FailureActions({ failure, repositoryUrl }: FailureActionsProps): ReactElement {
  const { repositorySetup } = useApp();
  const { signInAgain } = useCommonActions();
  const openUrl = useOpenUrl();
  const signOutPrompt = useSignOutPrompt();
  const problem = failure.kind === 'repositoryUnavailable' ? failure.problem : null;
  const tryAgain = { label: 'Try again', onPress: () => void repositorySetup.run() };

  return (
    <>
      <Button {...(failure.kind === 'unauthorized' ? signInAgain : tryAgain)} />
      {problem === 'unreadableIndex' && (
        <Button
          label="Recover from history"
          variant="secondary"
          onPress={() => void repositorySetup.run({ shouldRecoverIndex: true })}
        />
      )}
      {problem !== null && problem !== 'unreadableIndex' && repositoryUrl !== null && (
        <Button label="Open on GitHub" variant="secondary" onPress={() => openUrl(repositoryUrl)} />
      )}
      <Button label="Sign out" variant="text" onPress={signOutPrompt.open} />
      <SignOutSheet {...signOutPrompt.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xl, marginTop: spacing.xxl, marginBottom: spacing.sm },
});
