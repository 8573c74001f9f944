export type Answer = { status: number; body: any; headers: Headers };

/** Calls the server over real HTTP. No method throws on a refusal; `read` does. */
export function httpClient(baseUrl: string, bearer?: string | (() => Promise<string>)) {
  const token = async () => (typeof bearer === 'function' ? bearer() : bearer);

  async function send(method: string, path: string, body?: unknown): Promise<Answer> {
    const credential = await token();
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(credential && { authorization: `Bearer ${credential}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(text) : text,
      headers: response.headers,
    };
  }

  return {
    token,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
    /** The body of a GET that must succeed. */
    read: async (path: string) => bodyOf(await send('GET', path)),
  };
}

export type Client = ReturnType<typeof httpClient>;

export function bodyOf({ status, body }: Answer) {
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}
