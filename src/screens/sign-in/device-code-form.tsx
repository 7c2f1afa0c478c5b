import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SignInState } from '../../domain/account/sign-in-flow';
import { AppText } from '../../ui/app-text';
import { BackHeader } from '../../ui/back-header';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { PageTitle } from '../../ui/page-title';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { radii, spacing } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';
import { ApprovalCountdown } from './approval-countdown';

const COPIED_LABEL_DURATION_MS = 2_000;
const PLACEHOLDER_CODE = '····-····';

interface DeviceCodeFormProps {
  /** Null while the code is being requested. */
  code: Extract<SignInState, { status: 'waiting' }> | null;
}

export function DeviceCodeForm({ code }: DeviceCodeFormProps): ReactElement {
  const styles = useStyles();
  const { systemUi } = useApp().services;
  const runAction = useRunAction();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : null);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyCode(): Promise<void> {
    if (!code) return;
    await systemUi.copyText(code.userCode);
    systemUi.playHaptic('lightImpact');
    setIsCopied(true);
  }

  async function copyCodeAndOpenPage(): Promise<void> {
    if (!code) return;
    await copyCode();
    await systemUi.openBrowser(code.verificationUrl);
  }

  return (
    <FormScreen
      header={<BackHeader />}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" isCentered>
            GitHub will ask for access to your repositories. This app only uses the one for your
            photos.
          </AppText>
          <Button
            label="Copy code and open GitHub"
            isDisabled={!code}
            onPress={() => runAction(copyCodeAndOpenPage)}
          />
        </>
      }
    >
      <PageTitle title="Enter this code on GitHub" message="Approve it there, then come back." />
      <View style={styles.card}>
        <AppText
          variant="userCode"
          color={code ? 'textPrimary' : 'outline'}
          aria-label={code ? [...code.userCode].join(' ') : 'Getting a code'}
          numberOfLines={1}
          adjustsFontSizeToFit
          selectable={code !== null}
          isCentered
          style={styles.code}
        >
          {code?.userCode ?? PLACEHOLDER_CODE}
        </AppText>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? Check : Copy}
          variant="text"
          isCompact
          isDisabled={!code}
          onPress={() => runAction(copyCode)}
        />
      </View>
      {code && (
        <ApprovalCountdown expiresAtMs={code.expiresAtMs} isReconnecting={code.isReconnecting} />
      )}
    </FormScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceSunken,
  },
  code: { alignSelf: 'stretch', letterSpacing: spacing.xxs },
}));
