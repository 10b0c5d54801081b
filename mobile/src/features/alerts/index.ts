export { AlertList } from './AlertList';
export { useAlertStore, withAlertStore, writeAlertStore } from './alertStore';
export { AlertWatch, startAlerts } from './delivery';
export { useAlertGate, useAlertSync } from './hooks';
export { NewAlertForm } from './NewAlertForm';
export { OutcomeAlertButton } from './OutcomeAlertButton';
export { PermissionNotice } from './PermissionNotice';
export { RecentEvents } from './RecentEvents';
export { systemNotifications } from './systemNotifications';
