import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconTile } from '../graphics/IconTile';
import type { Tone } from '../tones';
import { ListRow, type ListRowProps } from './ListRow';

interface MenuRowProps extends Omit<ListRowProps, 'leading'> {
  icon: LucideIcon;
  tone?: Tone;
}

export function MenuRow({ icon, tone = 'brand', ...row }: MenuRowProps): ReactElement {
  return (
    <ListRow
      chevron
      leading={<IconTile icon={icon} tone={tone} size="small" />}
      titleColour={tone === 'danger' ? 'danger' : 'ink'}
      {...row}
    />
  );
}
