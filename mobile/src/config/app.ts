export const APP_NAME = 'Outdoor Learning';
