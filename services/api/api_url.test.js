import { requireHttpsUrl } from './api_url';

test('an HTTPS address is accepted', () => {
    expect(requireHttpsUrl('https://api.example/v1')).toBe('https://api.example/v1');
});

test.each([undefined, '', 'https://', 'http://api.example', 'api.example'])(
    'the address %p is refused',
    (url) => {
        expect(() => requireHttpsUrl(url)).toThrow(
            `EXPO_PUBLIC_API_URL must be an https:// URL, received ${url}`,
        );
    },
);
