import { globSync } from 'node:fs'
import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'
import { inEachGuise, tourNamed, tourNames } from './support/looks.ts'
import { MONITOR, test } from './support/test.ts'

const SMALLEST = { width: 320, height: 640 }

// Both themes and both layouts, in two passes.
const GUISES = {
    'at 320 px, light': { viewport: SMALLEST, colorScheme: 'light' },
    'on a monitor, dark': { viewport: MONITOR, colorScheme: 'dark' },
} as const

// The first pattern that matches a route names the tour that must show it.
const CHARGES = {
    messages: /messages|thread/,
    accounts: /sign-in|customers-only|settings|people|person|organisation/,
    emergency: /sos|emergency|sync/,
    patrol: /^\/patrol/,
    planning: /welcome|sites|plans/,
    reports: /report|record/,
    desk: /./,
}

const ROUTES = globSync('**/[^_+]*.tsx', {
    cwd: new URL('../src/app', import.meta.url),
})
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx/g, ''))
    .filter(Boolean)

function routesMissedBy(part: string, addresses: string[]) {
    return ROUTES.filter(
        (route) =>
            Object.keys(CHARGES).find((tour) => CHARGES[tour].test(route)) ===
            part,
    ).filter((route) => {
        const pattern = new RegExp(
            `^${route.replace(/\[\w+Id\]/g, '[0-9a-f-]{36}').replace('[table]', '\\w+')}$`,
        )
        return !addresses.some((address) => pattern.test(address))
    })
}

async function seriousFindings(page: Page) {
    // Loading axe costs as much as running it, so a page keeps it.
    if (!(await page.evaluate(() => 'axe' in globalThis)))
        await page.evaluate(axe.source)
    const violations = await page.evaluate(async () => {
        const options = { resultTypes: ['violations'], iframes: false }
        return (await globalThis.axe.run(options)).violations
    })
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(
                (node) =>
                    `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
            ),
        )
}

function sidewaysScrollers(page: Page) {
    return page.evaluate(() =>
        [...document.querySelectorAll('*')]
            .filter(
                (element) =>
                    element.matches('html, body, #root') ||
                    /auto|scroll/.test(getComputedStyle(element).overflowX),
            )
            .filter(
                ({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1,
            )
            .map(
                ({ textContent }) =>
                    `scrolls sideways: ${textContent.slice(0, 60)}`,
            ),
    )
}

for (const part of tourNames) {
    test(
        `the screens of ${part} are accessible and fit the smallest phone`,
        { tag: '@finish' },
        async ({ testServer, firm, open, passTime }) => {
            test.setTimeout(600_000)
            const faults: string[] = []
            const addresses: string[] = []
            const tour = await tourNamed(part)

            await tour({ testServer, firm, open, passTime }, (page, name) =>
                inEachGuise(page, GUISES, async (guise) => {
                    addresses.push(new URL(page.url()).pathname)
                    const found = [
                        ...(await seriousFindings(page)),
                        ...(await sidewaysScrollers(page)),
                    ]
                    faults.push(
                        ...found.map((fault) => `${name} ${guise}: ${fault}`),
                    )
                }),
            )

            expect(faults).toEqual([])
            expect(routesMissedBy(part, addresses)).toEqual([])
        },
    )
}
