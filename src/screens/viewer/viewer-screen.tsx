import { useIsFocused, useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BackHeader } from '../../ui/back-header';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useCursor } from './paging/use-cursor';
import { parseViewerParameters, type ViewerParameters } from './parse-viewer-parameters';
import { Viewer } from './viewer';

export function ViewerScreen(): ReactElement {
  const { collection, itemId } = useLocalSearchParams();
  const parameters = useMemo(
    () => parseViewerParameters({ collection, itemId }),
    [collection, itemId],
  );
  if (!parameters) return <NotFoundScreen />;
  return <CollectionViewer key={JSON.stringify(parameters)} {...parameters} />;
}

function CollectionViewer({ collection, itemId }: ViewerParameters): ReactElement {
  const styles = useStyles();
  const { cursor, status, moveBy, reload } = useCursor(collection, itemId);
  const shouldClose = useIsFocused() && status === 'emptied';

  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  if (cursor) return <Viewer collection={collection} cursor={cursor} onMove={moveBy} />;
  if (status === 'loading' || status === 'emptied') {
    return (
      <View style={styles.backdrop}>
        {status === 'loading' && <DelayedSpinner color="onMedia" shouldFill />}
      </View>
    );
  }
  return (
    <Screen>
      <BackHeader />
      {status === 'failed' ? (
        <LoadErrorState title="Couldn't load this photo" onRetry={reload} />
      ) : (
        <EmptyState
          icon={ImageOff}
          title="This item is no longer here"
          message="It may have been moved or deleted."
          actions={[{ label: 'Go back', onPress: navigateBack }]}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.mediaBackground },
}));
