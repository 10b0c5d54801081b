import { create } from 'zustand';

export const useToastMessage = create<{ message: string | null }>(() => ({ message: null }));

export function announce(message: string): void {
  useToastMessage.setState({ message });
}
