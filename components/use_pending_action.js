import { useState } from 'react';

/** @returns `[isPending, runAction]`, where `isPending` is true until the async `action` settles. */
export function usePendingAction(action) {
    const [isPending, setIsPending] = useState(false);

    async function runAction(...args) {
        setIsPending(true);
        try {
            await action(...args);
        } finally {
            setIsPending(false);
        }
    }

    return [isPending, runAction];
}
