import type { AlertEvent, PatternWindow } from '@echoes/core';

/** An event whose handler rejects is delivered again, and any event may be. */
export type EventHandler = (event: AlertEvent) => Promise<void>;

/** How alert events reach the device. A push vendor would implement this. */
export interface Push {
  requestPermission(): Promise<void>;
  getToken(): Promise<string>;
  /** Returns a function that unsubscribes. */
  onReceive(handler: EventHandler): () => void;
}

interface NotificationMessage {
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  window: PatternWindow;
}

/** The platform's own notifications. */
export interface SystemNotifications {
  /** `askable`: not granted, but a request would still prompt the user. */
  permission(): Promise<'granted' | 'askable' | 'denied'>;
  requestPermission(): Promise<void>;
  /** Null where the platform lets no app open them. */
  openSettings: (() => Promise<void>) | null;
  show(message: NotificationMessage): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (window: PatternWindow) => void): () => void;
}
