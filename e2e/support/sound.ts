import type { Page } from '@playwright/test'

export interface Heard {
    /** Whether the looping audio element is playing now. */
    ringing: boolean
    chimes: number
}

const ears = new WeakMap<Page, Heard>()

/**
 * Watches the page's real audio elements. Pass it to `open` as `before`.
 * It reports through the console, because Chromium takes any `evaluate` or locator for a press, which unblocks sound.
 */
export async function listen(page: Page) {
    const ear: Heard = { ringing: false, chimes: 0 }
    ears.set(page, ear)
    page.on('console', (line) => {
        if (line.text() === 'sound: ringing') ear.ringing = true
        if (line.text() === 'sound: quiet') ear.ringing = false
        if (line.text() === 'sound: chime') ear.chimes += 1
    })
    await page.addInitScript(() => {
        if (window !== window.top) return
        console.debug('sound: quiet')
        function report(this: HTMLMediaElement, { type }: Event) {
            const isSounding =
                !this.paused && this.readyState >= this.HAVE_CURRENT_DATA
            if (this.loop)
                console.debug(isSounding ? 'sound: ringing' : 'sound: quiet')
            else if (isSounding && type === 'playing')
                console.debug('sound: chime')
        }
        const { play } = HTMLMediaElement.prototype
        HTMLMediaElement.prototype.play = function () {
            this.addEventListener('playing', report)
            this.addEventListener('pause', report)
            return play.call(this)
        }
    })
}

/** What has come out of a page that `listen` was given. Read it with `expect.poll`. */
export function heard(page: Page): Heard {
    const ear = ears.get(page)
    if (!ear) throw new Error('Open this page with { before: listen }.')
    return { ...ear }
}
