import { globSync } from 'node:fs'
import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'
import {
    forEachViewportTheme,
    loadTour,
    tourNames,
} from './support/viewportThemes.ts'
import { DESKTOP, test } from './support/test.ts'

const SMALLEST_PHONE = { width: 320, height: 640 }

// Both themes and both layouts, in two passes.
const VIEWPORT_THEMES = {
    'at 320 px, light': { viewport: SMALLEST_PHONE, colorScheme: 'light' },
    'on a monitor, dark': { viewport: DESKTOP, colorScheme: 'dark' },
} as const

// The first pattern that matches a route names the tour that must show it.
const TOURS_BY_ROUTE = {
    messages: /messages|thread/,
    accounts: /sign-in|customers-only|settings|people|person|organisation/,
    formerPatroller: /^\/sync/,
    emergency: /sos|emergency|sync/,
    welfare: /welfare|timer/,
    sendHelp: /help/,
    patrol: /^\/patrol/,
    planning: /welcome|sites|plans/,
    reports: /report/,
    record: /record/,
    desk: /./,
}

const ROUTES = globSync('**/[^_+]*.tsx', {
    cwd: new URL('../src/app', import.meta.url),
})
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx/g, ''))
    .filter(Boolean)

function findUnvisitedRoutes(part: string, addresses: string[]) {
    return ROUTES.filter(
        (route) =>
            Object.keys(TOURS_BY_ROUTE).find((tour) =>
                TOURS_BY_ROUTE[tour].test(route),
            ) === part,
    ).filter((route) => {
        const pattern = new RegExp(
            `^${route.replace(/\[\w+Id\]/g, '[0-9a-f-]{36}').replace('[table]', '\\w+')}$`,
        )
        return !addresses.some((address) => pattern.test(address))
    })
}

async function findSeriousViolations(page: Page) {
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

function findHorizontalOverflow(page: Page) {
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
        { tag: '@accessibility' },
        async ({ testServer, firm, open, advanceClocks }) => {
            test.setTimeout(600_000)
            const findings: string[] = []
            const addresses: string[] = []
            const tour = await loadTour(part)

            await tour(
                { testServer, firm, open, advanceClocks },
                (page, name) =>
                    forEachViewportTheme(
                        page,
                        VIEWPORT_THEMES,
                        async (viewportTheme) => {
                            addresses.push(new URL(page.url()).pathname)
                            const found = [
                                ...(await findSeriousViolations(page)),
                                ...(await findHorizontalOverflow(page)),
                            ]
                            findings.push(
                                ...found.map(
                                    (finding) =>
                                        `${name} ${viewportTheme}: ${finding}`,
                                ),
                            )
                        },
                    ),
            )

            expect(findings).toEqual([])
            expect(findUnvisitedRoutes(part, addresses)).toEqual([])
        },
    )
}
