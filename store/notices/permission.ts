import { permissionRead } from '../slices/notices';
import type { Thunk } from '../state';

/** If the phone fails to answer, what it last said stands. */
export const checkPermission =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    const permission = await services.notifications.permission().catch(() => null);
    if (permission) dispatch(permissionRead(permission));
  };

/** Shows the phone's own question, unless the baker has already answered it. */
export const askForPermission =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    if (getState().notices.permission !== 'unasked') return;
    const permission = await services.notifications.requestPermission().catch(() => null);
    if (permission) dispatch(permissionRead(permission));
  };
