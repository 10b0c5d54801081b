import type { Tier } from '@echoes/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { adoptEntitlement, billing } from './subscription';
import type { Plan } from './types';

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}

export function usePurchase(): UseMutationResult<Tier, Error, string> {
  return useMutation({
    mutationFn: async (productId: string) => adoptEntitlement(await billing.purchase(productId)),
  });
}

export function useRestore(): UseMutationResult<Tier, Error, void> {
  return useMutation({ mutationFn: async () => adoptEntitlement(await billing.restore()) });
}
