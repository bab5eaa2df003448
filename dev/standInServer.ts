import express, {type RequestHandler} from 'express';
import {createApp} from '../server/src/app';
import {createLog} from '../server/src/logs';
import type {Mailer} from '../server/src/mail/mailer';
import {type ServerOptions, startServer} from '../server/src/startServer';
import {seedSampleSite} from './sampleSite/seedSampleSite';

const printingMailer: Mailer = {
  send: async ({to, subject, text}) =>
    console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
};

/** A phone needs no such permission, but a browser on another port of this host does. */
const admitPreview: RequestHandler = (request, response, next) => {
  const origin = request.get('origin');
  const localNames = [request.hostname, 'localhost'];
  if (origin && localNames.includes(URL.parse(origin)?.hostname ?? '')) {
    response.set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Headers': 'authorization, content-type',
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Max-Age': '3600',
    });
  }
  if (request.method === 'OPTIONS') {
    response.status(204).end();
  } else {
    next();
  }
};

/** The real server, with the sample site and the test logins. Mail is printed, not sent. */
export const startStandInServer = async (
  address: Pick<ServerOptions, 'databaseUrl' | 'host' | 'port'>,
) => {
  const server = await startServer({
    ...address,
    createHandler: resources =>
      express().use(admitPreview, createApp(resources)),
    mailer: printingMailer,
    now: () => new Date(),
    log: createLog().child({}, {level: 'warn'}),
  });
  await seedSampleSite(server.resources);
  return server;
};
