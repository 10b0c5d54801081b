import {
  deletionResponseSchema,
  type Alert,
  type AlertsResponse,
  type DeviceBody,
  type EventsResponse,
} from '@echoes/core';
import { callServer } from './client';

export function fetchAlerts(): Promise<AlertsResponse> {
  return callServer({ url: '/alerts' });
}

export function putAlert(data: Alert): Promise<Alert> {
  return callServer({ method: 'PUT', url: `/alerts/${data.id}`, data });
}

export function deleteAlert(id: string): Promise<void> {
  return callServer({ method: 'DELETE', url: `/alerts/${id}` });
}

export function fetchEvents(): Promise<EventsResponse> {
  return callServer({ url: '/events' });
}

export function acknowledgeEvent(id: string): Promise<void> {
  return callServer({ method: 'DELETE', url: `/events/${id}` });
}

export function registerDevice(data: DeviceBody): Promise<void> {
  return callServer({ method: 'POST', url: '/device', data });
}

/** Resolves only on the server's own word: a Wi-Fi sign-in page answers 200 too. */
export async function requestDeletion(): Promise<void> {
  deletionResponseSchema.parse(await callServer({ method: 'POST', url: '/deletion', data: {} }));
}
