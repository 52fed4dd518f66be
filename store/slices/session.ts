import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { Account } from '../../shared/contract';
import { accountReceived, bakeryClosed, bakeryOpened } from './events';

interface SessionState {
  account: Account | null;
  /** Why the Welcome screen is showing again. */
  closedBecause: ReturnType<typeof bakeryClosed>['payload'] | null;
}

const initialState: SessionState = { account: null, closedBecause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(bakeryOpened, (_, { payload }) => ({
        account: payload.account,
        closedBecause: null,
      }))
      .addCase(bakeryClosed, (_, { payload }) => ({ account: null, closedBecause: payload }))
      .addCase(accountReceived, (session, { payload }) => {
        if (!isEqual(session.account, payload)) session.account = payload;
      }),
});
