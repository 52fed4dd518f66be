import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/notifications';

interface NoticesState {
  /** Null until the phone has said. */
  permission: NotificationPermission | null;
}

const initialState: NoticesState = { permission: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    permissionRead(notices, { payload }: PayloadAction<NotificationPermission>) {
      notices.permission = payload;
    },
  },
});

export const { permissionRead } = noticesSlice.actions;
