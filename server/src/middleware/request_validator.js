import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
export const MAX_BODY_BYTES = 8 * 1024;

/** Parses the JSON body, validates the request against openapi.yaml and applies its defaults. */
export function createRequestValidator({ validateResponses }) {
    return [
        express.json({ limit: MAX_BODY_BYTES }),
        OpenApiValidator.middleware({
            apiSpec: OPENAPI_PATH,
            validateResponses,
            // The default mode accepts dates such as 31 February.
            ajvFormats: { mode: 'full' },
            // The authentication middleware checks the credentials.
            validateSecurity: false,
            fileUploader: false,
        }),
    ];
}
