export const givingScreens = {};
