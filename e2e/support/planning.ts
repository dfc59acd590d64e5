import { expect, type Locator, type Page } from '@playwright/test'
import type { Point } from '@wardline/domain/geo/position'
import { setPhone } from './test.ts'

export function press(scope: Page | Locator, name: string) {
    return scope.getByRole('button', { name, exact: true }).click()
}

export function field(scope: Page | Locator, name: string) {
    return scope.getByRole('textbox', { name, exact: true })
}

export function heading(page: Page, name: string) {
    return page.getByRole('heading', { name, exact: true })
}

export async function chooseZone(page: Page, city: string) {
    await page.getByRole('button', { name: 'Time zone' }).click()
    await page
        .getByRole('searchbox', { name: 'City, country or zone' })
        .fill(city)
    await page.getByRole('radio', { name: city }).click()
}

export async function captureAt(page: Page, point: Point) {
    await setPhone(page, { point, accuracyM: 6 })
    await press(page, 'Use my position')
    await press(page, 'Use this position')
    await expect(page.getByText('Captured to within ±6 m.')).toBeVisible()
}

export async function takeReferencePhoto(page: Page) {
    await press(page, 'Take reference photo')
    await press(page, 'Take photo')
    await expect(
        page.getByRole('button', { name: 'Retake photo' }),
    ).toBeVisible()
}

export async function addStartTime(page: Page, typed: string) {
    await field(page, 'Add a start time').fill(typed)
    await field(page, 'Add a start time').press('Enter')
}

export async function assign(page: Page, name: string) {
    await press(page, 'Choose patrollers')
    await page.getByRole('checkbox', { name }).click()
    await press(page, 'Done')
}
