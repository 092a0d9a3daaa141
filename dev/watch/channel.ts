/** Names the channel between the two tabs, the lock that an open preview holds and its kept list. */
export const PREVIEW = 'vireo-watch-preview';

/** With this query, the dev entry point shows the watch in place of the app. */
export const PREVIEW_QUERY = '?watch';
