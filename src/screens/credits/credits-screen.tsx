import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAMPLE_CREDITS, type SampleCredit } from '../../demo/sample-credits';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { ListScreen } from '../../ui/list/list-screen';
import { RowThumbnail } from '../../ui/list/row-thumbnail';
import { spacing } from '../../ui/theme/tokens';
import { useOpenUrl } from '../shell/use-open-url';

export function CreditsScreen(): ReactElement {
  return (
    <ListScreen
      title="Sample photo credits"
      rows={SAMPLE_CREDITS}
      getRowKey={(credit) => credit.fileName}
      renderRow={(credit) => <CreditRow {...credit} />}
    />
  );
}

function CreditRow({
  posterAsset,
  description,
  author,
  licenseName,
  licenseUrl,
  modifications,
}: SampleCredit): ReactElement {
  const openUrl = useOpenUrl();
  const content = (
    <View style={styles.row}>
      <RowThumbnail source={posterAsset} />
      <View style={styles.text}>
        <AppText variant="label">{description}</AppText>
        <AppText variant="caption">{author}</AppText>
        <AppText variant="caption" color={licenseUrl === null ? 'textPrimary' : 'accent'}>
          {licenseName}
        </AppText>
        <AppText variant="caption" color="textSecondary">{`Changes: ${modifications}`}</AppText>
      </View>
    </View>
  );
  if (licenseUrl === null) return <View accessible>{content}</View>;
  return (
    <AppPressable role="link" onPress={() => openUrl(licenseUrl)}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
