import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { PageTitle } from '../../ui/page-title';
import { useDemoControls } from '../shell/library-provider';
import { usePendingAction } from '../shell/use-pending-action';
import { WelcomePhotoGrid } from './welcome-photo-grid';

export function WelcomeScreen(): ReactElement {
  const { enterDemo } = useDemoControls();
  const demoAction = usePendingAction(enterDemo);
  return (
    <FormScreen
      footer={
        <>
          <Button label="Sign in" onPress={() => router.push('/sign-in')} />
          <Button label="Try the demo" variant="secondary" {...demoAction} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {'Needs a free GitHub account.\nNot affiliated with GitHub.'}
          </AppText>
        </>
      }
    >
      <WelcomePhotoGrid />
      <PageTitle
        title="Private Photo Backup"
        message="Your photos and videos, backed up to your own private GitHub repository."
      />
    </FormScreen>
  );
}
