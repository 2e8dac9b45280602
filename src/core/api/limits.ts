/** The most stops that one `POST /departures/batch` accepts. */
export const MAX_BATCH_STOP_COUNT = 50;
