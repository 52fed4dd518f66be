/// <reference types="vite/client" />
import '../../global.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { installFonts } from './fonts';
import { Interruption } from './panel/Interruption';
import { PanelDrawer } from './panel/PanelDrawer';
import { Workbench } from './panel/Workbench';
import { device } from './standIns/device';
import { readSharedFile } from './standIns/sharing';

/** Wider than a tablet held upright. */
const WORKBENCH_WIDTH = 900;

function show(containerId: 'root' | 'panel', element: ReactElement): void {
  createRoot(document.getElementById(containerId) as HTMLElement).render(element);
}

function showInsteadOfApp(element: ReactElement): void {
  show('root', element);
  device.hideSplash();
}

async function start(): Promise<void> {
  const isFramed = window !== window.top;
  const query = new URLSearchParams(location.search);
  const wantsDemo = query.has('demo');
  // A reload must not sign in again.
  history.replaceState(null, '', '/');
  document.body.classList.toggle('framed', isFramed);
  const fonts = await installFonts();

  if (query.has('elsewhere')) {
    showInsteadOfApp(
      <Interruption
        title="Open in another tab"
        detail="This browser is one phone, so it runs the app in one tab at a time."
        action="Use it here"
      />,
    );
  } else if (!isFramed && window.innerWidth >= WORKBENCH_WIDTH) {
    showInsteadOfApp(<Workbench appUrl={wantsDemo ? '/?demo' : '/'} />);
  } else {
    if (!isFramed) show('panel', <PanelDrawer />);
    const { prepareApp } = await import('./prepareApp');
    show('root', await prepareApp(fonts, wantsDemo));
  }
}

window.readSharedFile = readSharedFile;

start().catch((error: unknown) => {
  console.error(error);
  showInsteadOfApp(
    <Interruption title="The app didn’t start" detail={String(error)} action="Try again" />,
  );
});
