import compression from 'compression';
import express, { type ErrorRequestHandler, type Express, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Services } from '../services';
import { ApiError } from './errors';
import { routePattern, sendError } from './replies';

/** The map is one bundled page, with its script and its worker inside. */
function onlyForTheMap(source: string): (request: { url?: string }) => string {
  return ({ url = '' }) => (/^\/app\/assets\/[^?]*\.html(\?|$)/.test(url) ? source : "'self'");
}

function securityHeaders(overTls: boolean): RequestHandler {
  return helmet({
    // Plain HTTP on a farm's own network must work, and browsers warn about these headers there.
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", onlyForTheMap("'unsafe-inline'")],
        workerSrc: ["'self'", onlyForTheMap('blob:')],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
}

function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once('finish', () => {
      const entry = {
        method: request.method,
        route: routePattern(request),
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
      };
      log[request.method === 'GET' ? 'debug' : 'info'](entry, 'Request');
    });
    next();
  };
}

export function createHttpApp({ settings, publicUrl, log }: Services, routers: Router[]): Express {
  const noSuchCall: RequestHandler = (request) => {
    throw new ApiError(404, 'not_found', `There is no call ${request.method} ${request.path}. See /openapi.json.`);
  };
  const failed: ErrorRequestHandler = (error, _request, response, _next) => sendError(response, error, log);
  return express()
    .set('trust proxy', settings.trustedProxies)
    .use(securityHeaders(publicUrl.startsWith('https:')), requestLog(log), compression({ level: 4 }))
    .use(routers, noSuchCall, failed);
}
