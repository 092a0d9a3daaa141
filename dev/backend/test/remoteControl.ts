/** A fake backend's control API, for the app's tests. */
export function remoteControl(url: string) {
  async function dev(path: string, body?: object) {
    const reply = await fetch(`${url}/dev/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(await reply.text());
    return reply.json();
  }

  return {
    dev,
    count: async (route = 'POST /speech'): Promise<number> => (await dev('requests'))[route] ?? 0,
    codeFor: async (email: string): Promise<string> =>
      (await dev(`code?email=${encodeURIComponent(email)}`)).code,
  };
}

export type RemoteControl = ReturnType<typeof remoteControl>;
