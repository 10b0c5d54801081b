export const STARTER_NOTE = 'Prices: the small starter archive. Add your own with "echoes import PATH".';
