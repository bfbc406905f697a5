export const OPENING_DURATION_MS = 1200;
export const REDUCED_OPENING_DURATION_MS = 600;

/** The start and end of each step, as fractions of the opening. */
export const OPENING_STEPS = {
    splitSeal: [0, 0.24],
    straighten: [0, 0.3],
    fadeGreeting: [0.08, 0.44],
    foldFlap: [0.12, 0.42],
    raiseLetter: [0.38, 0.66],
    settleLetter: [0.64, 1],
    fadeEnvelope: [0.7, 0.94],
    showControls: [0.86, 1],
};

/** Under Reduce Motion the sealed envelope fades out, and then the letter fades in. */
export const REDUCED_OPENING_STEPS = { fadeOut: [0, 0.5], fadeIn: [0.5, 1] };
