import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/icon-button';

export function SearchButton(): ReactElement {
  return <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />;
}
