import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootParams } from '../navigation/params';
import { useWhenWritable } from './useWhenWritable';

type OpenEditor = <Route extends keyof RootParams>(
  route: Route,
  params?: RootParams[Route],
) => void;

/** Opens a screen that makes changes, or after the trial the upgrade prompt. */
export function useOpenEditor(): OpenEditor {
  const navigation = useNavigation();
  const whenWritable = useWhenWritable();
  return (route, params) =>
    whenWritable(() => navigation.dispatch(CommonActions.navigate(route, params)));
}
