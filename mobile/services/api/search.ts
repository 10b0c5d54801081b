import {
  matchResponseSchema,
  shapeResponseSchema,
  type MatchRequest,
  type MatchResponse,
  type ShapeRequest,
  type ShapeResponse,
} from '@echoes/core';
import { callServer } from './client';

export function fetchMatches(data: MatchRequest, signal?: AbortSignal): Promise<MatchResponse> {
  return callServer({ method: 'POST', url: '/match', data, signal }, matchResponseSchema);
}

export function fetchShapeMatches(data: ShapeRequest, signal?: AbortSignal): Promise<ShapeResponse> {
  return callServer({ method: 'POST', url: '/shape', data, signal }, shapeResponseSchema);
}
