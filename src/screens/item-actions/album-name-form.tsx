import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ALBUM_NAME_LENGTH } from '../../domain/cloud-library/index-files';
import { parseAlbumName } from '../../domain/cloud-library/parse-album-name';
import { classifyFailure } from '../../domain/failure';
import { Button } from '../../ui/button';
import { useCloseSheet } from '../../ui/sheet/sheet';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme/tokens';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';

interface AlbumNameFormProps<Result> {
  initialName?: string;
  submitLabel: string;
  /** If it rejects, the form shows the reason and keeps the text. */
  onSubmit: (name: string) => Promise<Result>;
  /** Runs after the sheet has closed. */
  onSaved?: (result: Result) => void;
}

/** The content of a `Sheet` that names or renames an album. */
export function AlbumNameForm<Result>({
  initialName = '',
  submitLabel,
  onSubmit,
  onSaved,
}: AlbumNameFormProps<Result>): ReactElement {
  const { clock } = useApp().services;
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialName);
  const [isSaving, setIsSaving] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const name = parseAlbumName(text);
  const isTooLong = name === null && text.trim() !== '';

  async function saveName(): Promise<void> {
    if (name === null || isSaving) return;
    setIsSaving(true);
    try {
      const result = await onSubmit(name);
      closeSheet(() => onSaved?.(result));
    } catch (error) {
      setFailureMessage(describeFailure(classifyFailure(error), clock));
      setIsSaving(false);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Album name"
        value={text}
        errorMessage={
          isTooLong ? `Use ${MAX_ALBUM_NAME_LENGTH} characters or fewer.` : failureMessage
        }
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => void saveName()}
      />
      <Button
        label={submitLabel}
        isDisabled={name === null}
        isLoading={isSaving}
        onPress={() => void saveName()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
