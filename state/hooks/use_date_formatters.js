import { createDateFormatters } from '../../domain/formatters';
import { useAppStore } from './app_context';

const formattersBySettings = new WeakMap();

/** Shares one set of formatters between components, because creating a format is slow. */
export function useDateFormatters() {
    const localeSettings = useAppStore((state) => state.localeSettings);
    if (!formattersBySettings.has(localeSettings)) {
        formattersBySettings.set(localeSettings, createDateFormatters(localeSettings));
    }
    return formattersBySettings.get(localeSettings);
}
