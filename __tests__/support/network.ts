import {once} from 'node:events';
import {createServer, request as sendOn} from 'node:http';
import {server} from './server';

/**
 * What lies between one phone and the server: a relay that lists the requests,
 * as "POST /intakes", and can fail as real networks do.
 */
export const startNetwork = async () => {
  const requests = [];
  let faults = [];

  const takeFault = line => {
    const fault = faults.find(({pattern}) => line.match(pattern));
    if (fault?.isOnce) {
      faults = faults.filter(other => other !== fault);
    }
    return fault ?? {};
  };

  const relay = createServer(async (request, response) => {
    const {method, url, headers} = request;
    requests.push(`${method} ${url}`);
    const {stall, drops, losesReply, answer} = takeFault(`${method} ${url}`);
    await stall;
    if (drops) {
      response.destroy();
    } else if (answer) {
      const isHtml = typeof answer.body === 'string';
      response
        .writeHead(answer.status, {
          'content-type': isHtml ? 'text/html' : 'application/json',
        })
        .end(isHtml ? answer.body : JSON.stringify(answer.body));
    } else {
      const onward = sendOn(
        server.url + url,
        {method, headers, agent: false},
        reply => {
          if (losesReply) {
            reply.resume();
            response.destroy();
          } else {
            reply.pipe(response.writeHead(reply.statusCode, reply.headers));
          }
        },
      );
      request.pipe(onward).on('error', () => response.destroy());
    }
  });
  relay.keepAliveTimeout = 0;
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    requests,
    /** Matching requests never reach the server, until `mend`. */
    drop: (pattern = '') => faults.push({pattern, drops: true}),
    /** Matching requests are left waiting, until the function that this gives is called. */
    stall: (pattern = '') => {
      let release;
      const stall = new Promise(resolve => (release = resolve));
      faults.push({pattern, stall});
      return release;
    },
    /** The next matching request is carried out, and its reply is lost. */
    loseReply: pattern =>
      faults.push({pattern, losesReply: true, isOnce: true}),
    /** Something else answers matching requests, until `mend`: with JSON, or with a page of HTML. */
    answer: (pattern, status, body) =>
      faults.push({pattern, answer: {status, body}}),
    mend: () => {
      faults = [];
    },
    close: () => {
      relay.close();
      relay.closeAllConnections();
    },
  };
};
