import type { Page } from '@playwright/test'

/**
 * Makes each action and assertion wait until the press before it has been rendered.
 * The router and Paper's portals render a few tasks after a press, and the screen that is left stays mounted.
 * A locator resolved in between finds its element on that screen, and then waits for ever for it to be visible.
 */
export async function waitForPressesToRender(page: Page) {
    await page.addInitScript(() => {
        let pending = 0
        const count = (change: number) => {
            pending += change
            document.documentElement.toggleAttribute(
                'data-rendering',
                pending > 0,
            )
        }
        const onPress = () => {
            count(1)
            // A background task runs once React has none left.
            void scheduler.postTask(() => count(-1), { priority: 'background' })
        }
        addEventListener('click', onPress, true)
        addEventListener('keyup', onPress, true)
    })
    // After its handler, Playwright waits until the locator has gone.
    await page.addLocatorHandler(page.locator('html[data-rendering]'), () =>
        Promise.resolve(),
    )
}
