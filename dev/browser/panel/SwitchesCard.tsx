import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { bringAppToFront, updatePhone, type Switches } from '../phoneState';
import { PanelCard } from './PanelCard';
import { ChoiceRow, ToggleRow } from './SwitchRows';
import { TrialRow } from './TrialRow';
import { usePhone } from './usePhone';

const TOGGLES = [
  ['offline', 'Offline', 'No request leaves the phone'],
  ['photosDenied', 'Photos denied', 'Access to the library is refused'],
  ['notificationsDenied', 'Notifications denied', 'Permission to notify is refused'],
  ['recipeReaderFails', 'Recipe reader fails', 'Every import ends in an error'],
  ['diskFull', 'Storage full', 'Nothing more can be saved'],
  ['sharesDirectly', 'Straight to the chat', 'As on Android; off is an iPhone'],
] as const;

/** As a baker does, who leaves the app to change a setting and then comes back. */
function change(switches: Partial<Switches>): void {
  updatePhone(switches);
  bringAppToFront();
}

export function SwitchesCard(): ReactElement {
  const phone = usePhone();

  function changeBilling(billing: Switches['billing']): void {
    change({ billing });
    if (billing === 'none' || phone.billing === 'none') location.reload();
  }

  return (
    <PanelCard icon={SlidersHorizontal} title="Switches">
      {TOGGLES.map(([key, title, detail]) => (
        <ToggleRow
          key={key}
          title={title}
          detail={detail}
          value={phone[key]}
          onChange={on => change({ [key]: on })}
        />
      ))}
      <TrialRow />
      <ChoiceRow
        title="Billing"
        detail="How a purchase ends"
        labels={{ buys: 'Succeeds', cancels: 'Cancelled', fails: 'Fails', none: 'Not offered' }}
        value={phone.billing}
        onChange={changeBilling}
      />
      <ChoiceRow
        title="Sharing"
        detail="What the phone reports"
        labels={{ sent: 'Sent', dismissed: 'Dismissed', unknown: 'Cannot tell' }}
        value={phone.shareOutcome}
        onChange={shareOutcome => change({ shareOutcome })}
      />
    </PanelCard>
  );
}
