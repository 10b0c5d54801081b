export function announceWait(): void {
  console.error('Waiting for another import to finish…');
}
