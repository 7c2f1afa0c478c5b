import type { ReactElement } from 'react';

import { useIsLargeText } from '../../../ui/use-is-large-text';
import { Filmstrip, type FilmstripProps } from '../paging/filmstrip';
import { ActionBar } from './action-bar';
import type { BarAction } from './list-viewer-actions';

interface BottomBarProps extends FilmstripProps {
  actions: BarAction[];
}

/** At large text sizes the filmstrip is left out, so that the bars do not cover the picture. */
export function BottomBar({ actions, ...filmstripProps }: BottomBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasOtherItems = filmstripProps.cursor.neighbourhood.items.length > 1;
  return (
    <>
      {hasOtherItems && !isLargeText && <Filmstrip {...filmstripProps} />}
      <ActionBar actions={actions} />
    </>
  );
}
