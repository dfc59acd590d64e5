import type { Locator } from '@playwright/test'

/**
 * Points at a control, runs `cause`, and clicks the same spot at the very moment that a button with this name takes it.
 * The page does the clicking, so the outcome does not depend on how fast the test runs.
 */
export async function clickWhenReplaced(
    aimedAt: Locator,
    name: string,
    cause: () => Promise<unknown>,
) {
    await aimedAt.hover()
    const watch = await aimedAt.evaluateHandle((control, wanted) => {
        const { x, y, width, height } = control.getBoundingClientRect()
        const isWanted = (element: Element) =>
            element.matches('button') &&
            (element.ariaLabel ?? element.textContent).includes(wanted)
        const state = { clicked: false }
        const observer = new MutationObserver(() => {
            const under = document.elementsFromPoint(
                x + width / 2,
                y + height / 2,
            )
            if (!under.some(isWanted)) return
            observer.disconnect()
            under[0].dispatchEvent(new MouseEvent('click', { bubbles: true }))
            state.clicked = true
        })
        observer.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
        })
        return state
    }, name)
    await cause()
    await aimedAt.page().waitForFunction(({ clicked }) => clicked, watch)
}
