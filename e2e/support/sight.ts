import { expect, type Locator } from '@playwright/test'

export function expectInSight(part: Locator) {
    return expect(part).toBeInViewport({ ratio: 0.98 })
}
