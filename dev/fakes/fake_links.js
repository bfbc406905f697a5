import { createEventSource } from './event_source';

export function createFakeLinks() {
    const incomingLinks = createEventSource();
    const openedUrls = [];

    return {
        openUrl: async (url) => openedUrls.push(url),
        openAppSettings: async () => openedUrls.push('app-settings:'),
        subscribeToIncomingLinks: incomingLinks.addListener,

        openedUrls,
        receiveLink: incomingLinks.emitEvent,
    };
}
