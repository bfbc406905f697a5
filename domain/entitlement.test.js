import { NO_ENTITLEMENT, getSubscriptionStatus } from './entitlement';

function getStatusAt(time, overrides) {
    const entitlement = {
        active: true,
        expiresAt: '2028-01-01T08:00:00Z',
        inTrial: false,
        willRenew: true,
        checkedAt: '2027-01-01T08:00:00Z',
        ...overrides,
    };
    return getSubscriptionStatus(entitlement, new Date(time));
}

test('a cache that is exactly 7 days old is trusted', () => {
    expect(getStatusAt('2027-01-08T08:00:00Z')).toBe('active');
});

test('a cache that is older than 7 days is unverified', () => {
    expect(getStatusAt('2027-01-08T08:01:00Z')).toBe('unverified');
});

test('a renewing subscription stays active after expiresAt', () => {
    expect(getStatusAt('2027-01-05T08:00:00Z', { expiresAt: '2027-01-04T08:00:00Z' })).toBe(
        'active',
    );
});

test('a cancelled subscription lapses at expiresAt', () => {
    expect(
        getStatusAt('2027-01-04T08:00:00Z', {
            expiresAt: '2027-01-04T08:00:00Z',
            willRenew: false,
        }),
    ).toBe('lapsed');
});

test('a user who never subscribed has no subscription', () => {
    expect(getStatusAt('2027-01-02T08:00:00Z', NO_ENTITLEMENT)).toBe('none');
});
