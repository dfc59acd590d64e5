import { readdirSync } from 'node:fs'
import type { Page } from '@playwright/test'
import type { Tour } from './tour.ts'

const folder = new URL('../tours/', import.meta.url)

export const tourNames = readdirSync(folder).map((file) =>
    file.replace(/\.ts$/, ''),
)

export async function loadTour(name: string): Promise<Tour> {
    return (await import(new URL(`${name}.ts`, folder).href)).tour
}

/** Waits until the page has stopped changing for a few frames, or for a second where it keeps moving. */
async function waitUntilStable(page: Page) {
    await page.evaluate(async () => {
        await document.fonts.ready
        let quiet = 0
        const watcher = new MutationObserver(() => {
            quiet = 0
        })
        watcher.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
        })
        for (let frames = 0; quiet < 6 && frames < 60; frames += 1) {
            quiet += 1
            await new Promise(requestAnimationFrame)
            // Paper fades colours with CSS, which changes no attribute.
            if (
                document
                    .getAnimations()
                    .some((running) => running instanceof CSSTransition)
            )
                quiet = 0
        }
        watcher.disconnect()
    })
}

export interface ViewportTheme {
    readonly viewport: { width: number; height: number }
    readonly colorScheme: 'light' | 'dark'
}

/** Shows the page at each viewport and theme in turn, and then restores it. */
export async function forEachViewportTheme(
    page: Page,
    viewportThemes: Record<string, ViewportTheme>,
    inspect: (viewportTheme: string) => Promise<unknown>,
) {
    const before: ViewportTheme = {
        viewport: page.viewportSize()!,
        colorScheme: 'light',
    }
    const apply = async ({ viewport, colorScheme }: ViewportTheme) => {
        await page.setViewportSize(viewport)
        await page.emulateMedia({ colorScheme })
        await waitUntilStable(page)
    }
    await page.mouse.move(0, 0)
    for (const [name, viewportTheme] of Object.entries(viewportThemes)) {
        await apply(viewportTheme)
        await inspect(name)
    }
    await apply(before)
}
