import { ERROR_STATUS, errorResponseSchema } from '@echoes/core';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { currentInstallId } from '@/services/installId';
import { API_URL, isPrivateInTransit } from './address';
import { ApiFailure } from './failure';

export const transport = axios.create({ baseURL: API_URL, timeout: 15_000 });

/** The answer of a call that returns nothing. */
export const noContentSchema = z.literal(['', null, undefined]).transform((): void => undefined);

function failureOf({ response }: AxiosError): ApiFailure {
  if (!response) return new ApiFailure(onlineManager.isOnline() ? 'unreachable' : 'offline');
  // A proxy in front of the server answers in its own words.
  const code = errorResponseSchema.safeParse(response.data).data?.error.code;
  return new ApiFailure(code ?? (response.status === 429 ? 'rate_limited' : 'internal'), response.status);
}

/** Rejects with an ApiFailure, unless the caller cancelled. */
export async function callServer<Answer>(
  request: AxiosRequestConfig,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  if (!__DEV__ && !isPrivateInTransit(API_URL)) throw new ApiFailure('insecure_address');
  const { data } = await transport
    .request<unknown>({ ...request, headers: { ...request.headers, 'X-Install-Id': currentInstallId() } })
    .catch((error: unknown) => {
      throw isAxiosError(error) && error.code !== AxiosError.ERR_CANCELED ? failureOf(error) : error;
    });
  // Status 200 proves nothing: a Wi-Fi sign-in page has it too.
  const answer = schema.safeParse(data);
  if (answer.success) return answer.data;
  // An answer that is streamed can fail after its status has been sent.
  const code = errorResponseSchema.safeParse(data).data?.error.code;
  throw code ? new ApiFailure(code, ERROR_STATUS[code]) : new ApiFailure('unreachable');
}
