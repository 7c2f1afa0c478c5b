import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="Nothing at this link"
        message="It may be mistyped or out of date."
        actions={[{ label: 'Go to your photos', onPress: () => router.dismissTo('/') }]}
      />
    </Screen>
  );
}
