import { useEffect, useRef } from 'react';

import FadeInView from '../../components/fade_in_view';
import Letter from '../../components/letter';
import { moveScreenReaderFocus } from '../../components/screen_reader';

// A screen reader ignores a focus request for a transparent view or one behind a closing sheet.
const FOCUS_DELAY_MS = 600;

/** A Letter that takes screen-reader focus on mount. Key it by note, so a replacement does too. */
export default function OpenedLetter(letterProps) {
    const contentRef = useRef(null);

    useEffect(() => {
        const timeoutId = setTimeout(() => moveScreenReaderFocus(contentRef), FOCUS_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return (
        <FadeInView>
            <Letter contentRef={contentRef} {...letterProps} />
        </FadeInView>
    );
}
