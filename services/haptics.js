import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { logger } from './logger';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export const haptics = {
    /** @param {'light' | 'medium'} strength */
    playImpact(strength) {
        impactAsync(IMPACT_STYLES[strength]).catch((error) =>
            logger.logError(`playImpact failed for strength ${strength}`, error),
        );
    },
};
