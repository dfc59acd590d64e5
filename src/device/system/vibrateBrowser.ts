export function vibrateBrowser(pattern: VibratePattern): void {
    // Safari and Firefox cannot vibrate, and Chrome logs an error before the first press.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
        navigator.vibrate(pattern)
}
