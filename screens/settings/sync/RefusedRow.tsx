import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { ActionMenu, type MenuAction } from '../../../components/overlays/ActionMenu';

interface RefusedRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string | undefined;
  actions: readonly (MenuAction | false)[];
}

/** Something that the server refused. A tap lists what can be done about it. */
export function RefusedRow({ icon, actions, ...words }: RefusedRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        {...words}
        icon={icon}
        tone="danger"
        titleColour="ink"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionMenu {...words} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
