import {recordRows} from './recordRows';
import {siteRows} from './siteRows';

/**
 * A row for each route and form of its body. Kinds of record are those of yard.ts.
 *
 * route      as Express has it
 * role       the lowest that may call it, or "anyone"
 * params     the kind of record for each id in the path
 * query      the parameters it takes, besides those of a list
 * body       makes a valid body from a yard's ids
 * lists      the kind of record that its cursor names
 * creates    the kind of record that the body's new id is for
 * usesUp     the kinds of record on which the call works only once
 * signsOut   whether it ends the caller's sign-in
 * answers    the status for a caller who may, if not 200, or 201 for a create
 */
export const routeTable = [...siteRows, ...recordRows];

export const successOf = row => row.answers ?? (row.creates ? 201 : 200);

export const requestFor = ({route, params = [], body}, ids) => {
  const [method, pattern] = route.split(' ');
  const values = params.map(kind => ids[kind]);
  const path = pattern.replace(/:\w+/g, () => values.shift());
  return {method, path, body: body?.(ids)};
};

export const send = (caller, {method, path, body}) =>
  caller.send(method, path, body);
