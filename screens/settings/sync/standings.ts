import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { Tone } from '../../../components/tones';
import type { SyncStanding } from '../../../store/selectors/sync';

interface StandingLook {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** What it means for the baker's work, and what she can do. */
  message: string;
}

export const STANDINGS: Record<SyncStanding, StandingLook> = {
  synced: {
    icon: CloudCheck,
    tone: 'success',
    title: 'Everything is synced',
    message:
      'Your work is saved on this phone and in your account, ready for any device you sign in on.',
  },
  sending: {
    icon: CloudUpload,
    tone: 'info',
    title: 'Sending your changes',
    message: 'They are already saved on this phone, so carry on as usual.',
  },
  offline: {
    icon: CloudOff,
    tone: 'neutral',
    title: 'You’re offline',
    message: 'Your work is saved on this phone, and syncs by itself once you’re connected.',
  },
  unreachable: {
    icon: CloudOff,
    tone: 'warning',
    title: 'Can’t reach Crumbcoat',
    message:
      'Your work is saved on this phone, and the app keeps trying. Another Wi-Fi network or mobile data may help.',
  },
  refused: {
    icon: CloudAlert,
    tone: 'warning',
    title: 'Crumbcoat can’t sync just now',
    message:
      'The trouble is at our end. Your work is saved on this phone, and the app keeps trying.',
  },
  keychainLocked: {
    icon: KeyRound,
    tone: 'warning',
    title: 'Unlock your phone to sync',
    message:
      'The phone has locked your sign-in away. Lock and unlock it, then sync again. Your work is saved.',
  },
  diskFull: {
    icon: HardDrive,
    tone: 'danger',
    title: 'This phone is out of space',
    message:
      'What you saved before is safe, but nothing new can be. Delete some photos or other apps, then sync again.',
  },
  repairing: {
    icon: CloudDownload,
    tone: 'info',
    title: 'Fetching your bakery again',
    message:
      'Part of this phone’s copy couldn’t be read, so some things may be missing for a moment. Keep the app open.',
  },
  needsFixing: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'Something couldn’t sync',
    message: 'It is still on this phone, and holds nothing else up. Tap it below to put it right.',
  },
  awaitsUpgrade: {
    icon: Lock,
    tone: 'warning',
    title: 'Waiting for you to upgrade',
    message:
      'Your trial ended before these changes were sent. They are safe on this phone until you upgrade.',
  },
};
