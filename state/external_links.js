import { showToast } from './toasts';

async function reportFailure(context, openRequest, message) {
    try {
        await openRequest;
    } catch (error) {
        context.services.logger.logError('Opening an external link failed', error);
        showToast(context, 'error', message);
    }
}

export function openUrl(context, url) {
    return reportFailure(
        context,
        context.services.links.openUrl(url),
        'This phone has no app that can open that.',
    );
}

export function openAppSettings(context) {
    return reportFailure(
        context,
        context.services.links.openAppSettings(),
        'Couldn’t open your phone’s settings.',
    );
}
