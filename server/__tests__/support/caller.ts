const bodyOf = async response => {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson ? JSON.parse(bytes.toString()) : bytes;
};

/** Calls a server over HTTP as one user, or as nobody. */
export const callerAt = (url, {token, user} = {}) => {
  const send = async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    const {status, headers} = response;
    return {status, headers, body: await bodyOf(response)};
  };
  return {
    url,
    token,
    user,
    send,
    get: path => send('GET', path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
  };
};

/** The body of a reply that has to be a success. */
export const ok = async pendingReply => {
  const {status, body} = await pendingReply;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};

/** Every item of a list, through all its pages. */
export const itemsAt = async (caller, path) => {
  const joiner = path.includes('?') ? '&' : '?';
  let page = await ok(caller.get(path));
  const items = [...page.items];
  while (page.next) {
    page = await ok(caller.get(`${path}${joiner}cursor=${page.next}`));
    items.push(...page.items);
  }
  return items;
};

/** The statuses of requests sent at once, lowest first. */
export const statusesOf = async pendingReplies =>
  (await Promise.all(pendingReplies)).map(reply => reply.status).sort();

export const idsOf = records => records.map(record => record.id);

export const times = (count, make) =>
  Array.from({length: count}, (_, index) => make(index));
