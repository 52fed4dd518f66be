import type { ReactElement } from 'react';
import { Text } from './Text';

const LONG_NAME = 32;

/** Heads a record's screen with its name, a size smaller when that is long. */
export function NameHeading({ children: name }: { children: string }): ReactElement {
  return (
    <Text variant={name.length > LONG_NAME ? 'subhead' : 'headline'} role="heading" aria-level={2}>
      {name}
    </Text>
  );
}
