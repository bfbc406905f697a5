/** Requests carry the writer's secret, so a release accepts only an HTTPS address. */
export function requireHttpsUrl(url) {
    if (!/^https:\/\/[^\s/]+\S*$/i.test(url ?? '')) {
        throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${url}`);
    }
    return url;
}
