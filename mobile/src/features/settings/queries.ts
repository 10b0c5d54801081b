import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { eraseEverything } from './erasure';

export function useErasure(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: eraseEverything });
}
