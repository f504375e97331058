/** How long after the last keystroke an input sends its request. */
export const typingDelayMs = 200;
