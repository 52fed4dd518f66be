import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore, type ReactElement } from 'react';
import { formatTime } from '../../../shared/time/wording';
import { clock } from '../standIns/device';
import { usePhone } from './usePhone';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1_000);
  return () => clearInterval(timer);
}

/** An iframe, so that the app's window, sheets and dialogs are the size of the phone. */
export function PhoneFrame({ appUrl }: { appUrl: string }): ReactElement {
  const time = useSyncExternalStore(everySecond, () => formatTime(new Date(clock.now())));
  const Signal = usePhone().offline ? Plane : Wifi;
  return (
    <div className="h-[864px] max-h-[calc(100%-24px)] shrink-0 rounded-[56px] bg-scrim p-2.5 [box-shadow:0_24px_60px_rgba(36,22,28,0.28)]">
      <div className="relative h-full w-[390px] overflow-hidden rounded-[46px] bg-page">
        <iframe title="Crumbcoat" src={appUrl} className="h-full w-full" />
        <div
          aria-hidden
          className="pointer-events-none absolute inset-0 flex flex-col justify-between text-ink"
        >
          <div className="grid h-[47px] grid-cols-3 place-items-center">
            <span className="font-heavy text-body">{time}</span>
            <span className="h-7 w-28 rounded-full bg-scrim" />
            <span className="flex items-center gap-2">
              <Signal size={17} strokeWidth={2.5} />
              <BatteryFull size={24} />
            </span>
          </div>
          <span className="mx-auto mb-2 h-[5px] w-32 rounded-full bg-ink" />
        </div>
      </div>
    </div>
  );
}
