import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from './core/context';
import { handleError } from './core/error-handler';
import { NotFoundError } from './core/errors';
import { LOG_SERIALIZERS } from './core/logger';
import { createRouters } from './routers';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(
    pinoHttp({
      logger: context.logger,
      wrapSerializers: false,
      // Headers and query strings are omitted: they hold tokens, postal codes and search terms.
      serializers: {
        ...LOG_SERIALIZERS,
        req: ({ method, path }: Request) => ({ method, path }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: '64kb' }));

  app.use(createRouters(context));
  app.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
