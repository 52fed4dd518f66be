import { useState, type ReactElement } from 'react';
import { TRIAL_DAYS } from '../../../shared/account/access';
import type { Account } from '../../../shared/contract';
import { sendCommand, trialEndingIn } from '../../controls';
import { bringAppToFront, phoneState, updatePhone } from '../phoneState';
import { ToggleRow } from './SwitchRows';
import { usePhone } from './usePhone';

async function expire(account: Account): Promise<void> {
  await sendCommand(location.origin, {
    name: 'setPlan',
    email: account.email,
    plan: trialEndingIn(-1),
  });
  updatePhone({
    planBeforeExpiry: account,
    account: { ...account, subscriptionStatus: 'expired' },
  });
}

async function restore(account: Account): Promise<void> {
  const before = phoneState().planBeforeExpiry;
  const plan = before?.businessId === account.businessId ? before : trialEndingIn(TRIAL_DAYS);
  await sendCommand(location.origin, { name: 'setPlan', email: account.email, plan });
  updatePhone({ planBeforeExpiry: null, account: { ...account, ...plan } });
}

export function TrialRow(): ReactElement {
  const { account } = usePhone();
  const [failed, setFailed] = useState(false);
  const hint = account ? 'Ends this account’s trial on the server' : 'Sign in first';

  function change(expired: boolean): void {
    if (!account) return;
    setFailed(false);
    (expired ? expire : restore)(account).then(bringAppToFront, () => setFailed(true));
  }

  return (
    <ToggleRow
      title="Trial expired"
      detail={failed ? 'No answer. Is npm run dev still running?' : hint}
      value={account?.subscriptionStatus === 'expired'}
      disabled={!account}
      onChange={change}
    />
  );
}
