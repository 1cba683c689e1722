/** For addresses and secrets, which a keyboard must not correct. */
export const AS_TYPED = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;
