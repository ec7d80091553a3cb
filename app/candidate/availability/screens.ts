export const availabilityScreens = {};
