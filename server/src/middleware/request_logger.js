import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/**
 * Logs one line for each response. The default serializers are replaced, because they log the
 * credential headers and the client address. The route's pattern stands in for the URL, so that no
 * client input reaches the log.
 */
export function createRequestLogger(logger) {
    return pinoHttp({
        logger,
        wrapSerializers: false,
        serializers: {
            req: (request) => ({ method: request.method }),
            res: (response) => ({
                route: response.req.route?.path,
                statusCode: response.statusCode,
                errorCode: response.locals.errorCode,
            }),
            err: serializeError,
        },
        customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    });
}
