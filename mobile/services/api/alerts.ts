import {
  alertSchema,
  alertsResponseSchema,
  deletionResponseSchema,
  eventsResponseSchema,
  type Alert,
  type AlertsResponse,
  type DeviceBody,
  type EventsResponse,
} from '@echoes/core';
import { callServer, noContentSchema } from './client';

export function fetchAlerts(): Promise<AlertsResponse> {
  return callServer({ url: '/alerts' }, alertsResponseSchema);
}

export function putAlert(data: Alert): Promise<Alert> {
  return callServer({ method: 'PUT', url: `/alerts/${data.id}`, data }, alertSchema);
}

export function deleteAlert(id: string): Promise<void> {
  return callServer({ method: 'DELETE', url: `/alerts/${id}` }, noContentSchema);
}

export function fetchEvents(): Promise<EventsResponse> {
  return callServer({ url: '/events' }, eventsResponseSchema);
}

export function acknowledgeEvent(id: string): Promise<void> {
  return callServer({ method: 'DELETE', url: `/events/${id}` }, noContentSchema);
}

export function registerDevice(data: DeviceBody): Promise<void> {
  return callServer({ method: 'POST', url: '/device', data }, noContentSchema);
}

export async function requestDeletion(): Promise<void> {
  await callServer({ method: 'POST', url: '/deletion', data: {} }, deletionResponseSchema);
}
