import type { ErrorCode, Meter } from '@vireo/contracts';

/** `unreachable` is no network, no answer in time, or an answer that is not the server's. */
export type Failure = ErrorCode | 'unreachable';

/** How every call ends. None rejects. */
export type Reply<Value> = { meter: Meter | null } & (
  { failure: null; value: Value } | { failure: Failure; value?: undefined }
);

export const failed = (failure: Failure): Reply<never> => ({ failure, meter: null });
