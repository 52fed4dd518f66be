import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';

export const OCCASION_ICONS = { birthday: Gift, anniversary: Heart };
