import type { Page } from '@playwright/test'

export interface PlayedAudio {
    /** Whether the looping audio element is playing now. */
    ringing: boolean
    chimes: number
}

const audioByPage = new WeakMap<Page, PlayedAudio>()

/**
 * Watches the page's real audio elements. Pass it to `open` as `before`.
 * It reports through the console, because Chromium takes any `evaluate` or locator for a press, which unblocks sound.
 */
export async function trackAudio(page: Page) {
    const audio: PlayedAudio = { ringing: false, chimes: 0 }
    audioByPage.set(page, audio)
    page.on('console', (line) => {
        if (line.text() === 'sound: ringing') audio.ringing = true
        if (line.text() === 'sound: quiet') audio.ringing = false
        if (line.text() === 'sound: chime') audio.chimes += 1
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

/** What a page that was opened with `trackAudio` has played. Read it with `expect.poll`. */
export function getPlayedAudio(page: Page): PlayedAudio {
    const audio = audioByPage.get(page)
    if (!audio) throw new Error('Open this page with { before: trackAudio }.')
    return { ...audio }
}
