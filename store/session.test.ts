import { RefusedError, SignedOutError, UnreachableError, VaultLockedError } from '../services/api';
import { addCustomers, damage, fillDisk, holdNext, namesOn } from '../test/support/faults';
import { openTestBakery } from '../test/support/phone';
import { A_PHOTO } from '../test/support/photo';
import { aCustomer } from '../test/support/records';
import { keepPhoto } from './media';
import { selectSyncStanding } from './selectors/sync';
import { deleteAccount, signOut } from './session';

const anotherBakery = () => openTestBakery({ customers: [aCustomer({ name: 'Zed' })] });

async function syncFailingWith(phone, error) {
  jest.spyOn(phone.services.api.sync, 'pull').mockRejectedValueOnce(error);
  await phone.sync();
}

test('a locked keychain signs nobody out, and the changes go once it opens', async () => {
  const { phone, addPhone } = await openTestBakery();
  phone.act(addCustomers('Ada'));
  await syncFailingWith(phone, new VaultLockedError());
  expect(selectSyncStanding(phone.state)).toBe('keychainLocked');
  await phone.sync();
  expect(namesOn(await addPhone())).toEqual(['Ada']);
});

describe('unsent changes', () => {
  test.each([
    ['signInExpired', phone => syncFailingWith(phone, new SignedOutError())],
    ['byChoice', phone => phone.store.dispatch(signOut())],
  ])('wait for their own account after a sign-out (%s)', async (closedBecause, leave) => {
    const { phone, server, addPhone } = await openTestBakery();
    const other = await anotherBakery();
    phone.act(addCustomers('Ada'));
    await phone.store.dispatch(keepPhoto(A_PHOTO));
    await leave(phone);
    expect([phone.state.session, namesOn(phone)]).toEqual([{ account: null, closedBecause }, []]);

    await phone.signIn(other.server.connect(phone.files));
    expect([namesOn(phone), namesOn(await other.addPhone())]).toEqual([['Zed'], ['Zed']]);
    await phone.store.dispatch(signOut());
    expect([...phone.storage.values.values()].join()).not.toContain('Zed');

    phone.restart();
    await phone.signIn(server.connect(phone.files));
    expect(namesOn(await addPhone())).toEqual(['Ada']);
    expect([server.photos.size, other.server.photos.size]).toEqual([1, 0]);
  });

  test('outlast another account’s sign-out when the list of businesses is unreadable', async () => {
    const { phone, server } = await openTestBakery();
    phone.act(addCustomers('Ada'));
    await phone.store.dispatch(signOut());
    damage(phone, 'businesses');
    await phone.signIn((await anotherBakery()).server.connect());
    await phone.store.dispatch(signOut());
    await phone.signIn(server.connect());
    expect(namesOn(phone)).toEqual(['Ada']);
  });

  test('never go out under another account’s tokens, when a full disk hid the sign-out', async () => {
    const { phone } = await openTestBakery();
    const other = await anotherBakery();
    phone.act(addCustomers('Ada'));
    const free = fillDisk(phone);
    await phone.store.dispatch(signOut());
    await phone.signIn(other.server.connect());
    free();
    phone.restart();
    await phone.sync();
    expect(phone.state.session.closedBecause).toBe('signInExpired');
    expect(namesOn(await other.addPhone())).toEqual(['Zed']);
  });
});

test('another account neither waits for the last one’s request nor gets its answer', async () => {
  const { phone, server } = await openTestBakery();
  server.seed({ customers: [aCustomer({ name: 'Ada' })] });
  const held = holdNext(phone, 'pull');
  const round = phone.sync();
  const release = await held;
  await phone.store.dispatch(signOut());
  await phone.signIn((await anotherBakery()).server.connect());
  expect(namesOn(phone)).toEqual(['Zed']);
  release();
  await round;
  expect([namesOn(phone), selectSyncStanding(phone.state)]).toEqual([['Zed'], 'synced']);
});

describe('the phone is erased', () => {
  const deleted = new RefusedError({ statusCode: 410, code: 'account_deleted', message: '' });

  test.each([
    ['on signing out with everything sent', 'byChoice', phone => phone.store.dispatch(signOut())],
    [
      'on signing out, even if a sync is first to miss the tokens',
      'byChoice',
      phone => {
        phone.services.api.account.signOut = () => syncFailingWith(phone, new SignedOutError());
        return phone.store.dispatch(signOut());
      },
    ],
    [
      'when the account is deleted elsewhere, unsent changes too',
      'deleted',
      phone => {
        phone.act(addCustomers('Ada'));
        return syncFailingWith(phone, deleted);
      },
    ],
    [
      'when a deletion is repeated because its answer was lost',
      'deleted',
      phone => {
        phone.services.api.account.deleteAccount = () => Promise.reject(deleted);
        return phone.store.dispatch(deleteAccount());
      },
    ],
  ])('%s', async (_, closedBecause, leave) => {
    const { phone } = await anotherBakery();
    await phone.store.dispatch(keepPhoto(A_PHOTO));
    await phone.sync();
    await leave(phone);
    expect(phone.state.session).toEqual({ account: null, closedBecause });
    expect([phone.storage.values.size, phone.files.contents.size]).toEqual([0, 0]);
  });

  test('but not by a deletion that got no answer', async () => {
    const { phone } = await anotherBakery();
    await expect(phone.store.dispatch(deleteAccount())).rejects.toThrow(UnreachableError);
    phone.restart();
    expect(namesOn(phone)).toEqual(['Zed']);
  });
});
