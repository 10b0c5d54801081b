import { errorResponseSchema } from '@echoes/core';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { currentInstallId } from '@/services/installId';
import { API_URL, isPrivateInTransit } from './address';
import { ApiFailure } from './failure';

export const transport = axios.create({ baseURL: API_URL, timeout: 15_000 });

/** Rejects with an ApiFailure, unless the caller cancelled. */
export async function callServer<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  if (!__DEV__ && !isPrivateInTransit(API_URL)) throw new ApiFailure('insecure_address');
  try {
    const { data } = await transport.request<Answer>({
      ...request,
      headers: { 'X-Install-Id': currentInstallId() },
    });
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    if (!error.response) throw new ApiFailure(onlineManager.isOnline() ? 'unreachable' : 'offline');
    const { status } = error.response;
    // A proxy in front of the server answers in its own words.
    const code = errorResponseSchema.safeParse(error.response.data).data?.error.code;
    throw new ApiFailure(code ?? (status === 429 ? 'rate_limited' : 'internal'), status);
  }
}
