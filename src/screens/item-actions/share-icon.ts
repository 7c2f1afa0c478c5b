import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';

export const SHARE_ICON = Platform.OS === 'android' ? Share2 : Share;
