export function createFakeHaptics() {
    const impacts = [];

    return { playImpact: (strength) => impacts.push(strength), impacts };
}
