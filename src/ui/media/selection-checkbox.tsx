import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icon';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, sizes } from '../theme/tokens';
import { mediaSizes } from './media-tokens';

interface SelectionCheckboxProps {
  isChecked: boolean;
  isDisabled: boolean;
}

/** Sits at the top left of its parent. The tile supplies the accessibility state. */
export function SelectionCheckbox({ isChecked, isDisabled }: SelectionCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, isChecked && styles.checked, isDisabled && styles.disabled]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={mediaSizes.badgeGlyph} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: {
    position: 'absolute',
    top: mediaSizes.overlayInset,
    start: mediaSizes.overlayInset,
    width: mediaSizes.checkbox,
    height: mediaSizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaScrim,
  },
  checked: { borderColor: colors.background, backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.outline },
}));
