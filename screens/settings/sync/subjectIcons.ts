import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wheat from 'lucide-react-native/icons/wheat';
import type { SubjectTable } from '../../../shared/sync/subjects';

export const SUBJECT_ICONS: Record<SubjectTable, LucideIcon> = {
  businesses: Store,
  customers: User,
  ingredients: Wheat,
  supplies: Package,
  recipes: BookOpen,
  orders: Cake,
};
