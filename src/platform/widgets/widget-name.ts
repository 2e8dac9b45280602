/** The name that config/plugins.ts declares on both platforms. */
export const WIDGET_NAME = 'Departures';
