import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Clock, Connectivity, Device } from '../../services/device';
import type { PlainDate } from '../../shared/records/fields';
import { dayOf } from '../../shared/time/days';
import { serverTimeHeard } from './events';

/** The phone's surroundings, kept in the store so that selectors stay pure. */
interface PhoneState {
  /** By the phone's own clock, at most a minute ago. */
  time: number;
  today: PlainDate;
  timeZone: string;
  locale: string;
  isOnline: boolean;
}

interface Senses {
  clock: Clock;
  connectivity: Connectivity;
  device: Pick<Device, 'locale' | 'timeZone'>;
}

export function readPhone({ clock, connectivity, device }: Senses): PhoneState {
  const time = clock.now();
  return {
    time,
    today: dayOf(time),
    timeZone: device.timeZone(),
    locale: device.locale(),
    isOnline: connectivity.isOnline(),
  };
}

const initialState: PhoneState = { time: 0, today: '', timeZone: '', locale: '', isOnline: false };

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: { phoneRead: (_, { payload }: PayloadAction<PhoneState>) => payload },
  extraReducers: builder =>
    builder.addCase(serverTimeHeard, (phone, { payload }) => {
      phone.time = payload.phoneTime;
      phone.today = dayOf(payload.phoneTime);
    }),
});

export const { phoneRead } = phoneSlice.actions;
