import type { Page } from '@playwright/test'

// A screen that has been left stays mounted, hidden, and goes on updating. These keep locators away from it.

/** Makes the page's text locators pass over hidden elements, as `getByRole` does. */
function locateOnlyVisibleText(page: Page) {
    for (const method of [
        'getByText',
        'getByLabel',
        'getByPlaceholder',
    ] as const) {
        const locate = page[method].bind(page)
        page[method] = (...query) => locate(...query).filter({ visible: true })
    }
}

/**
 * Makes each action and assertion wait until the press before it has been rendered, which takes the router a few tasks.
 * An action that began sooner could take its element from the screen being left, and wait for ever for it to show.
 */
async function waitForPressesToRender(page: Page) {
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

export async function ignoreHiddenScreens(page: Page) {
    locateOnlyVisibleText(page)
    await waitForPressesToRender(page)
}
