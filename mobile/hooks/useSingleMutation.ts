import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that a double tap runs once. The second tap can come before any render has disabled the button. */
export function useSingleMutation<Result, Input>(
  run: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const running = useRef<Promise<Result>>(null);
  return useMutation({
    mutationFn: (input: Input) => (running.current ??= run(input).finally(() => (running.current = null))),
  });
}
