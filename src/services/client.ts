import { errorBodySchema } from '@bunting/core';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { useConnection, watchForSlowness } from '../stores/connection.store';
import { useSession } from '../stores/session.store';
import { ApiError, hasCode } from '../utils/api-error';

export const CALL_TIMEOUT_MS = 15_000;

const client = create({ timeout: CALL_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

export function connectClient(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (body) return new ApiError(body, error.response?.status);
  return new ApiError(
    error.code === 'ETIMEDOUT'
      ? { code: 'timeout', message: 'The server took too long to answer. Please try again.' }
      : { code: 'unreachable', message: "We couldn't reach Bunting. Check your connection and try again." },
    error.response?.status,
  );
}

/** Every call to the server goes through here, and fails with an ApiError. */
export async function call<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  if (!onlineManager.isOnline()) throw new ApiError({ code: 'offline', message: "You're offline" });
  const { token } = useSession.getState();
  const stopWatching = watchForSlowness();
  let isUnanswered = false;
  try {
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    return (await client.request<Answer>({ ...request, headers })).data;
  } catch (error) {
    const tokenIsDead = isAxiosError(error) && error.response?.status === 401;
    // A late answer must not sign out whoever has signed in since.
    if (tokenIsDead && token === useSession.getState().token) useSession.setState({ token: null });
    const failure = toApiError(error);
    isUnanswered = hasCode(failure, 'timeout', 'unreachable');
    throw failure;
  } finally {
    stopWatching();
    useConnection.setState({ isUnanswered });
  }
}

export const api = {
  get: <Answer>(url: string): Promise<Answer> => call({ method: 'GET', url }),
  post: <Answer = void>(url: string, data: object = {}): Promise<Answer> =>
    call({ method: 'POST', url, data }),
  patch: <Answer>(url: string, data: object): Promise<Answer> => call({ method: 'PATCH', url, data }),
  delete: (url: string): Promise<void> => call({ method: 'DELETE', url }),
};
