import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Heads an editor whose record was deleted while it was open. */
export function DeletedMeanwhile({ noun }: { noun: string }): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Deleted on another device"
      message={`Saving brings this ${noun} back.`}
    />
  );
}
