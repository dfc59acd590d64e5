import type { Locator, Page } from '@playwright/test'

export async function overlaps(one: Locator, other: Locator) {
    const [a, b] = await Promise.all([one.boundingBox(), other.boundingBox()])
    return (
        a.x < b.x + b.width &&
        b.x < a.x + a.width &&
        a.y < b.y + b.height &&
        b.y < a.y + a.height
    )
}

/** Stops a toast from running out, so that only a navigation can take it away. */
export function holdToasts(page: Page) {
    return page.addInitScript(() => {
        const start = globalThis.setTimeout
        globalThis.setTimeout = (run, delay, ...rest) =>
            start(run, delay === 4000 ? 400_000 : delay, ...rest)
    })
}
