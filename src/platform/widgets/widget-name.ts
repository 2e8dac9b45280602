/** The widget's name on both platforms. The app config declares it. */
export const WIDGET_NAME = 'Departures';
