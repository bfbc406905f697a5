import { Dimensions } from 'react-native';

/**
 * On a wide window, public/index.html shrinks the body to the size of a phone. This makes the
 * viewport, which React Native Web's Dimensions reads, report the same size.
 */
export function limitViewportToBody() {
    Object.defineProperties(window.visualViewport, {
        width: { configurable: true, get: () => document.body.clientWidth },
        height: { configurable: true, get: () => document.body.clientHeight },
    });
    window.visualViewport.dispatchEvent(new Event('resize'));
}

/** React Native Web always reports a `fontScale` of 1, and refuses `Dimensions.set`. */
export function overrideFontScale(fontScale) {
    function setFontScale() {
        Dimensions.get('window').fontScale = fontScale;
    }
    setFontScale();
    Dimensions.addEventListener('change', setFontScale);
}
