import { cleanEnv, EnvError, EnvMissingError, host, makeValidator } from 'envalid';

const MIN_ADMIN_TOKEN_LENGTH = 32;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

function createIntegerValidator(minimum, maximum) {
    return makeValidator((input) => {
        const value = Number(input);
        if (!/^\d+$/.test(input) || value < minimum || value > maximum) {
            throw new EnvError(
                `must be an integer from ${minimum} to ${maximum}, received "${input}"`,
            );
        }
        return value;
    });
}

const portValidator = createIntegerValidator(0, 65535);
const hopCountValidator = createIntegerValidator(0, 16);
const limitValidator = createIntegerValidator(1, MAX_POSTGRES_INTEGER);

// The next two messages omit the value, because it contains a secret.
const databaseUrlValidator = makeValidator((input) => {
    if (!/^postgres(ql)?:\/\//.test(input) || !URL.canParse(input)) {
        throw new EnvError('must be a URL of the form postgres://user:password@host:port/database');
    }
    return input;
});

const adminTokenValidator = makeValidator((input) => {
    if (input.length < MIN_ADMIN_TOKEN_LENGTH || !/^[!-~]+$/.test(input)) {
        throw new EnvError(
            `must be at least ${MIN_ADMIN_TOKEN_LENGTH} ASCII characters without spaces`,
        );
    }
    return input;
});

const originListValidator = makeValidator((input) => {
    const origins = input.split(/[\s,]+/).filter(Boolean);
    for (const origin of origins) {
        if (!URL.canParse(origin) || new URL(origin).origin !== origin) {
            throw new EnvError(
                `must list origins such as https://example.org, received "${origin}"`,
            );
        }
    }
    return origins;
});

const VARIABLES = {
    DATABASE_URL: databaseUrlValidator(),
    PORT: portValidator({ default: 3000 }),
    HOST: host({ default: '127.0.0.1' }),
    ADMIN_TOKEN: adminTokenValidator({ default: undefined }),
    TRUST_PROXY_HOPS: hopCountValidator({ default: 0 }),
    CORS_ORIGINS: originListValidator({ default: [] }),
    REQUESTS_PER_IP_PER_MINUTE: limitValidator({ default: 600 }),
    REGISTRATIONS_PER_IP_PER_HOUR: limitValidator({ default: 60 }),
    NOTES_PER_WRITER_PER_DAY: limitValidator({ default: 10 }),
    DELIVERIES_PER_READER_PER_DAY: limitValidator({ default: 10 }),
};

function throwOnInvalidVariables({ errors }) {
    const messages = Object.entries(errors).map(
        ([name, error]) =>
            `${name}: ${error instanceof EnvMissingError ? 'is required' : error.message}`,
    );
    if (messages.length > 0) {
        throw new Error(`Invalid configuration\n${messages.join('\n')}`);
    }
}

/** Parses the environment variables, or throws an error that names each invalid one. */
export function loadConfig(environment) {
    const values = cleanEnv(environment, VARIABLES, { reporter: throwOnInvalidVariables });
    return {
        databaseUrl: values.DATABASE_URL,
        port: values.PORT,
        host: values.HOST,
        adminToken: values.ADMIN_TOKEN,
        trustProxyHops: values.TRUST_PROXY_HOPS,
        corsOrigins: values.CORS_ORIGINS,
        requestsPerIpPerMinute: values.REQUESTS_PER_IP_PER_MINUTE,
        registrationsPerIpPerHour: values.REGISTRATIONS_PER_IP_PER_HOUR,
        notesPerWriterPerDay: values.NOTES_PER_WRITER_PER_DAY,
        deliveriesPerReaderPerDay: values.DELIVERIES_PER_READER_PER_DAY,
    };
}
