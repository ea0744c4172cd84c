import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../utils/api-error';
import { call, CALL_TIMEOUT_MS } from './client';

/** A call that moves a file. It may take as long as it needs, and times out only when nothing moves. */
export async function transfer<Answer>(
  request: AxiosRequestConfig,
  onSent?: (share: number) => void,
): Promise<Answer> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), CALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await call<Answer>({
      ...request,
      timeout: 0,
      signal: stall.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress({ progress = 0 }) {
        restartTimer();
        onSent?.(progress);
      },
    });
  } catch (error) {
    if (!stall.signal.aborted) throw error;
    throw new ApiError({ code: 'timeout', message: 'The connection stalled.' });
  } finally {
    clearTimeout(timer);
  }
}
