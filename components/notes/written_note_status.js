const STATUS_BADGES = {
    local: { label: 'Private', iconName: 'lock-outline', tone: 'neutral' },
    queued: { label: 'Waiting to send', iconName: 'cloud-upload-outline', tone: 'neutral' },
    pending: { label: 'Being checked', iconName: 'clock-outline', tone: 'warning' },
    approved: {
        label: 'Shared anonymously',
        shortLabel: 'Shared',
        iconName: 'email-check-outline',
        tone: 'success',
    },
    rejected: { label: 'Not shared', iconName: 'email-off-outline', tone: 'neutral' },
};

export const ARCHIVE_BADGE = {
    label: 'Archive copy',
    iconName: 'archive-outline',
    tone: 'neutral',
};

/** The stored status of an imported note is never updated, so it is not shown. */
export function getStatusBadge(writtenNote) {
    return writtenNote.isImported ? ARCHIVE_BADGE : STATUS_BADGES[writtenNote.status];
}
