import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '../store/createStore';
import type { Dispatch, RootState } from '../store/state';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppStore = useStore.withTypes<AppStore>();
