import { damageFound } from '../slices/sync';
import type { Thunk } from '../state';

/**
 * Start-up reads only the tables that a screen asks for. This reads the rest, so that whatever
 * saves, syncs or erases knows first whether anything is missing.
 */
export const finishLoading =
  (): Thunk =>
  (dispatch, getState, { copy }) => {
    const { tables, sync } = getState();
    const rewound = copy?.checkTables(tables, sync.bookmark);
    if (rewound) dispatch(damageFound(rewound));
  };
