import type { LucideIcon } from 'lucide-react-native';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/buttons/Tappable';
import { Switch } from '../../components/fields/Switch';
import { IconTile } from '../../components/graphics/IconTile';
import { Text } from '../../components/text/Text';
import { TONES, type Tone } from '../../components/tones';
import { useAct } from '../../hooks/useAct';
import { useAppSelector } from '../../hooks/useStore';
import type { ReminderKind } from '../../shared/records/time';
import { isGreeting } from '../../shared/reminders/cues';
import type { PlannedReminder } from '../../shared/reminders/plan';
import { dotted } from '../../shared/text';
import { formatClock, formatMoment } from '../../shared/time/wording';
import { editReminder } from '../../store/actions/reminders';
import { selectLocale, selectMinute, selectToday } from '../../store/selectors/phone';
import { selectReminderWords } from '../../store/selectors/reminders';
import { OCCASION_ICONS } from '../customers/occasionIcons';
import { SESSION_LOOKS } from '../timer/sessionLooks';

const LOOKS: Record<ReminderKind, { icon: LucideIcon; tone: Tone }> = {
  prep: SESSION_LOOKS.prep,
  bake: SESSION_LOOKS.bake,
  collection: { icon: CakeSlice, tone: 'success' },
  birthday: { icon: OCCASION_ICONS.birthday, tone: 'brand' },
  anniversary: { icon: OCCASION_ICONS.anniversary, tone: 'brand' },
};

/** Under a row on the order's or customer's own screen, where their name would say nothing. */
const ADVICE: Record<ReminderKind, string> = {
  prep: 'Shop and make decorations',
  bake: 'Bake, cool and fill',
  collection: 'Box it up, ready to go',
  birthday: 'Send a greeting',
  anniversary: 'Send a greeting',
};

interface ReminderRowProps {
  reminder: PlannedReminder;
  /** The order or customer whose screen this is. The row then gives its day, and not their name. */
  hostId?: string;
  onPress: (reminder: PlannedReminder) => void;
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  hostId,
  onPress,
}: ReminderRowProps): ReactElement | null {
  const { kind, fireAt, enabled, message } = reminder;
  const act = useAct();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const words = useAppSelector(state => selectReminderWords(state, reminder));
  const hasPassed = useAppSelector(state => fireAt <= selectMinute(state));
  if (!words) return null;

  const { task, subject, detail } = words;
  const quietBecause = enabled ? hasPassed && 'Passed' : 'Off';
  const tone = quietBecause ? 'neutral' : LOOKS[kind].tone;
  const time = hostId ? formatMoment(fireAt, { locale, today }) : formatClock(fireAt, locale);
  const namesSubject = reminder.subjectId !== hostId;

  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        aria-label={[`${task} reminder`, subject, time, message || detail].join(', ')}
        onPress={() => onPress(reminder)}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        <IconTile icon={LOOKS[kind].icon} tone={tone} />
        <View className="flex-1 gap-px">
          <Text variant="chip" colour={TONES[tone].colour}>
            {dotted(time, namesSubject && task, quietBecause)}
          </Text>
          <Text variant="strong" colour={quietBecause ? 'muted' : 'ink'} numberOfLines={2}>
            {namesSubject ? subject : task}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {message || (namesSubject ? detail : ADVICE[kind])}
          </Text>
        </View>
      </Tappable>
      {(!hasPassed || isGreeting(kind)) && (
        <Switch
          hideLabel
          label={`${task} reminder for ${subject}`}
          value={enabled}
          onChange={isOn => act(editReminder(reminder, { enabled: isOn }))}
        />
      )}
    </View>
  );
});
