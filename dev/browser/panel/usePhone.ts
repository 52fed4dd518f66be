import { useSyncExternalStore } from 'react';
import { onPhoneUpdate, phoneState, type PhoneState } from '../phoneState';

export const usePhone = (): PhoneState => useSyncExternalStore(onPhoneUpdate, phoneState);
