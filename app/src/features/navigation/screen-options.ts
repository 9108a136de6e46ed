/** Each screen draws its own app bar. */
export const SCREEN_OPTIONS = { headerShown: false, animation: 'fade' } as const;
