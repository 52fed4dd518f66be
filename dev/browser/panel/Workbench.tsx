import type { ReactElement } from 'react';
import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';

export function Workbench({ appUrl }: { appUrl: string }): ReactElement {
  return (
    <main className="flex h-full items-center justify-center gap-10 bg-hairline px-8">
      <PhoneFrame appUrl={appUrl} />
      <div className="max-h-full min-w-0 max-w-[760px] flex-1 overflow-y-auto px-1 py-6">
        <Panel />
      </div>
    </main>
  );
}
