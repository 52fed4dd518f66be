import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useStore';
import { signIn } from '../../store/session';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (email: string) => api.account.requestCode(email) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: (code: string) => dispatch(signIn(email, code)) });
}
