import { ERROR_STATUS, errorReplySchema, readMeter, type ErrorCode } from '@vireo/contracts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { failed, type Failure, type Reply } from '../reply';

const TIMEOUT_MS = 15_000;

/** `read` throws if the body is not what the call promises. */
export type Send = <Value>(
  request: AxiosRequestConfig,
  read: (body: unknown) => Value
) => Promise<Reply<Value>>;

export const noBody = (): void => undefined;

/** A refusal of audio arrives as bytes, and a proxy's as a page, so the status may be all there is. */
function failureOf({ data, status }: AxiosResponse<unknown>): Failure {
  const codes = Object.keys(ERROR_STATUS) as ErrorCode[];
  return (
    errorReplySchema.safeParse(data).data?.error ??
    codes.find(code => ERROR_STATUS[code] === status) ??
    'server-error'
  );
}

export function createClient(baseURL: string, token: string | null): Send {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers: token === null ? {} : { authorization: `Bearer ${token}` },
  });
  return async (request, read) => {
    try {
      const response = await http.request<unknown>(request);
      const meter = readMeter(response.headers);
      if (response.status >= 300) return { failure: failureOf(response), meter };
      return { failure: null, value: read(response.data), meter };
    } catch {
      return failed('unreachable');
    }
  };
}
