import type { Fix } from '@wardline/domain/geo/position'

/** `approximate` is granted but too coarse to prove a checkpoint. `foreground` lacks the background permission. */
export type LocationPermission =
    'undetermined' | 'denied' | 'approximate' | 'foreground' | 'always'

/** What Android shows while it tracks. */
export interface TrackingNotice {
    readonly title: string
    readonly body: string
}

export interface Locator {
    readonly permission: () => Promise<LocationPermission>
    readonly askPermission: (
        level: 'foreground' | 'always',
    ) => Promise<LocationPermission>
    /** Whether asking for `always` would put a question to the person. */
    readonly canAskForAlways: () => Promise<boolean>
    /** A fix about every 5 s while the app is open, and none without permission. The result stops it. */
    readonly watch: (onFix: (fix: Fix) => void) => () => void
    /** Never prompts, and never waits for a satellite. */
    readonly lastKnown: () => Promise<Fix | null>
    /** Whether fixes will now go on arriving with the app in the background. */
    readonly startBackground: (notice: TrackingNotice) => Promise<boolean>
    readonly stopBackground: () => Promise<void>
    /** Android counts the time until the handler's promise settles against the app's quota for jobs. */
    readonly onBackgroundFixes: (
        handler: (fixes: Fix[]) => Promise<void>,
    ) => void
}
