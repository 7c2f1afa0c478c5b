import type { ReactElement } from 'react';

import { SAMPLE_CREDITS, type SampleCredit } from '../../demo/sample-credits';
import { ListScreen } from '../../ui/list/list-screen';
import { RowThumbnail } from '../../ui/list/row-thumbnail';
import { NavigationRow, ValueRow } from '../../ui/list/rows';
import { useOpenUrl } from '../shell/use-open-url';

export function CreditsScreen(): ReactElement {
  return (
    <ListScreen
      title="Sample photo credits"
      rows={SAMPLE_CREDITS}
      getRowKey={(credit) => credit.fileName}
      renderRow={(credit) => <CreditRow credit={credit} />}
    />
  );
}

function CreditRow({ credit }: { credit: SampleCredit }): ReactElement {
  const openUrl = useOpenUrl();
  const { posterAsset, description, author, licenseName, licenseUrl, modifications } = credit;
  const content = {
    leading: <RowThumbnail source={posterAsset} />,
    title: description,
    subtitle: `${author} · ${licenseName}\nChanges: ${modifications}`,
  };
  if (licenseUrl === null) return <ValueRow {...content} />;
  return <NavigationRow {...content} isExternal onPress={() => openUrl(licenseUrl)} />;
}
