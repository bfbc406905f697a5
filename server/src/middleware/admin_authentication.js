import { ApiError } from '../errors.js';
import { hashSecret, matchesSecretHash } from '../secrets.js';

const BEARER_PATTERN = /^Bearer (?<token>\S+)$/i;

export function createAdminAuthentication(adminToken) {
    return function authenticateAdmin(request, response, next) {
        if (adminToken === undefined) {
            throw new ApiError('route_not_found', 'The admin routes are disabled');
        }
        const token = request.get('Authorization')?.match(BEARER_PATTERN)?.groups.token;
        if (!token || !matchesSecretHash(token, hashSecret(adminToken))) {
            throw new ApiError(
                'invalid_admin_token',
                'Authorization must be "Bearer <ADMIN_TOKEN>"',
                { headers: { 'WWW-Authenticate': 'Bearer' } },
            );
        }
        next();
    };
}
