import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from './refusal';

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
