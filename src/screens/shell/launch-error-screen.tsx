import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

interface LaunchErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

/** Offers no reset: the database can hold edits that the repository does not have yet. */
export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps): ReactElement {
  const remedy =
    error.name === 'SchemaMigrationError'
      ? 'It was saved by another version of this app. Install the latest version.'
      : 'Check that this phone has free space. If it keeps happening, reinstall the app and sign in again.';
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title="Couldn't open your library"
        message={`${remedy} Your photos and your backups on GitHub aren't affected.`}
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    </Screen>
  );
}
