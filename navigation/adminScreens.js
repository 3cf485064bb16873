export const adminScreens = {};
