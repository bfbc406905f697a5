import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createAdminAuthentication } from './middleware/admin_authentication.js';
import { handleError } from './middleware/error_handler.js';
import { createRequestLimiter } from './middleware/rate_limiters.js';
import { createRequestLogger } from './middleware/request_logger.js';
import { createRequestValidator } from './middleware/request_validator.js';
import { createWriterAuthentication } from './middleware/writer_authentication.js';
import { addAdminRoutes } from './routes/admin.js';
import { addDeliveryRoutes } from './routes/deliveries.js';
import { addHealthRoutes } from './routes/health.js';
import { addNoteRoutes } from './routes/notes.js';
import { addReportRoutes } from './routes/reports.js';
import { addStatsRoutes } from './routes/stats.js';
import { addWriterRoutes } from './routes/writers.js';

// Every response is specific to one writer, and a cache does not know the credential headers.
function disableCaching(request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

/**
 * Creates the Express app. It opens no port or connection of its own. With `validateResponses`, a
 * response that does not match openapi.yaml becomes a 500.
 */
export function createApp({
    config,
    database,
    logger,
    moderateNote,
    placeLabels,
    validateResponses,
}) {
    const app = express();
    app.set('trust proxy', config.trustProxyHops);
    app.disable('etag');

    app.use(createRequestLogger(logger));
    app.use(helmet());
    app.use(disableCaching);
    app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Retry-After'] }));
    app.use(createRequestLimiter(config.requestsPerIpPerMinute));
    app.use('/admin', createAdminAuthentication(config.adminToken));
    app.use(createRequestValidator({ validateResponses }));

    const dependencies = {
        config,
        database,
        moderateNote,
        placeLabels,
        ...createWriterAuthentication({ config, database }),
    };
    addDeliveryRoutes(app, dependencies);
    addNoteRoutes(app, dependencies);
    addStatsRoutes(app, dependencies);
    addReportRoutes(app, dependencies);
    addWriterRoutes(app, dependencies);
    addAdminRoutes(app, dependencies);
    addHealthRoutes(app, dependencies);

    app.use(handleError);
    return app;
}
