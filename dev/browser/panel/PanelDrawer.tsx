import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Panel } from './Panel';
import { usePhone } from './usePhone';

export function PanelDrawer(): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  if (usePhone().handleHidden) return null;
  if (!isOpen) {
    return (
      <button
        aria-label="Developer panel"
        onClick={() => setOpen(true)}
        className="group fixed right-0 top-[42%] flex h-14 w-4 justify-end"
      >
        <span className="h-full w-1.5 rounded-l-full bg-brand-mid opacity-70 group-hover:w-2.5" />
      </button>
    );
  }
  return (
    <dialog
      aria-label="Developer panel"
      ref={dialog => dialog?.showModal()}
      onClose={close}
      onClick={event => event.target === event.currentTarget && close()}
      className="my-0 ml-auto mr-0 h-full max-h-full w-[400px] max-w-[92%] bg-hairline backdrop:bg-scrim/40"
    >
      <div className="relative min-h-full p-4">
        <button
          aria-label="Close the panel"
          onClick={close}
          className="absolute right-4 top-4 grid h-target w-target place-items-center rounded-full bg-card text-ink"
        >
          <X size={20} />
        </button>
        <Panel onReturnToApp={close} />
      </div>
    </dialog>
  );
}
