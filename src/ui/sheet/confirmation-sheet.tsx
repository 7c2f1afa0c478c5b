import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Button } from '../button';
import { spacing } from '../theme/tokens';
import { Sheet, useCloseSheet, type SheetProps } from './sheet';

interface Confirmation {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  ...confirmation
}: Confirmation & Required<Omit<SheetProps, 'children'>>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ConfirmationContent {...confirmation} />
    </Sheet>
  );
}

function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: Confirmation): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.content}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button label={cancelLabel} variant="text" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  message: { marginBottom: spacing.lg },
});
