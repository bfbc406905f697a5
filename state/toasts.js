/** @param {'success' | 'info' | 'error'} kind */
export function showToast({ store, services }, kind, message) {
    store.setState({ toast: { id: services.cipher.generateUuid(), kind, message } });
}

export function dismissToast({ store }) {
    store.setState({ toast: null });
}
