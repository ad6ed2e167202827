export const WORKER_PATH = "/service-worker.js";
/** The page's message to a new version that is waiting. */
export const TAKE_OVER = "takeOver";
