import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import type { Tone } from '../../components/tones';
import type { SessionType } from '../../shared/records/time';

export const SESSION_LOOKS: Record<SessionType, { icon: LucideIcon; tone: Tone }> = {
  bake: { icon: Flame, tone: 'warning' },
  decorate: { icon: Brush, tone: 'brand' },
  prep: { icon: Scale, tone: 'info' },
  other: { icon: Hourglass, tone: 'neutral' },
};
