import { useEffect, useRef } from 'react';

import FadeInView from '../../components/fade_in_view';
import Letter from '../../components/notes/letter';
import { MODAL_FADE_DURATION_MS } from '../../components/overlays/modal_overlay';
import { moveScreenReaderFocus } from '../../components/screen_reader';

/** A Letter that takes screen-reader focus on mount. Key it by note, so a replacement does too. */
export default function OpenedLetter(letterProps) {
    const contentRef = useRef(null);

    useEffect(() => {
        // Screen readers ignore a view that is still transparent or behind the closing flag sheet.
        const timeoutId = setTimeout(
            () => moveScreenReaderFocus(contentRef),
            MODAL_FADE_DURATION_MS,
        );
        return () => clearTimeout(timeoutId);
    }, []);

    return (
        <FadeInView>
            <Letter contentRef={contentRef} {...letterProps} />
        </FadeInView>
    );
}
