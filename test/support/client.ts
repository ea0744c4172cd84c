/** Calls the API as a program would. `send` gives the answer as it is; the others give its body or throw. */
export function clientOf(baseUrl, token?) {
  async function send(method, path, body?, headers = {}) {
    const isJson =
      body !== undefined && ![FormData, URLSearchParams, Blob].some((kind) => body instanceof kind);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const answeredJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: answeredJson ? JSON.parse(text) : text,
    };
  }

  const succeeding = (method) => async (path, body?, headers?) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 400) throw new Error(`${method} ${path} answered ${answer.status}: ${answer.text}`);
    return answer.body;
  };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
