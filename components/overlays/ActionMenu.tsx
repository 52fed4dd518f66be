import type { ReactElement } from 'react';
import type { Action } from '../action';
import { MenuRow } from '../lists/MenuRow';
import { Rows } from '../lists/Rows';
import type { Tone } from '../tones';
import { Sheet } from './Sheet';

export interface MenuAction extends Required<Action> {
  hint?: string;
  tone?: Tone;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** False entries are left out, so an action can be written `allowed && { … }`. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
}

export function ActionMenu({ actions, onClose, ...heading }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...heading} onClose={onClose}>
      <Rows>
        {actions
          .filter(action => action !== false)
          .map(({ label, hint, icon, tone = 'brand', onPress }) => (
            <MenuRow
              key={label}
              icon={icon}
              title={label}
              subtitle={hint}
              tone={tone}
              chevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Rows>
    </Sheet>
  );
}
