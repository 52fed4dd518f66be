import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { USUAL_PREFERENCES, type Preferences } from '../persistence/storedShapes';
import { bakeryOpened } from './events';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: USUAL_PREFERENCES,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(bakeryOpened, (_, { payload }) => payload.preferences),
});

export const { preferencesChanged } = preferencesSlice.actions;
