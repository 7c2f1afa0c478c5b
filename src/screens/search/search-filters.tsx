import Aperture from 'lucide-react-native/icons/aperture';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SearchFilter } from '../../domain/library/collection';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/theme/tokens';

const FILTER_CHIPS = [
  { filter: 'videos', label: 'Videos', icon: Video },
  { filter: 'favourites', label: 'Favourites', icon: Heart },
  { filter: 'livePhotos', label: 'Live Photos', icon: Aperture },
  { filter: 'notBackedUp', label: 'Not backed up', icon: CloudOff },
] as const;

interface SearchFiltersProps {
  filters: SearchFilter[];
  onChange: (filters: SearchFilter[]) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {FILTER_CHIPS.map(({ filter, label, icon }) => {
        const isSelected = filters.includes(filter);
        return (
          <Chip
            key={filter}
            label={label}
            icon={isSelected ? Check : icon}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? filters.filter((other) => other !== filter) : [...filters, filter],
              )
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
