import { expect, type Page } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { test } from './support/test.ts'

const PLAN_VIEW = 'Plan view, without map tiles'

/** As much of Google's script as the app calls, after its documented interface. It draws nothing. */
function fakeGoogleMaps() {
    const listeners = []
    const addListener = (_map, event, handler) => {
        listeners.push({ event, handler })
        return { remove: () => undefined }
    }
    const seen = {
        fire: (name) =>
            listeners.findLast(({ event }) => event === name).handler({}),
    }
    class GoogleMap {
        constructor(element, options) {
            Object.assign(seen, options)
            Object.assign(this, { getDiv: () => element })
        }
        setOptions = (options) => Object.assign(seen, options)
        moveCamera = this.setOptions
    }
    const { maps } = globalThis.google
    Object.assign(maps, {
        Map: GoogleMap,
        event: { addListener, clearInstanceListeners: () => undefined },
        importLibrary: async () => maps,
        Settings: { getInstance: () => ({}) },
    })
    Object.assign(globalThis, { seenByGoogle: seen })
    maps.__ib__()
}

/** Gives the build a browser key, and answers for Google with this script or not at all. No request leaves the browser. */
function withKey(script?: () => void) {
    return async (page: Page) => {
        await page.route(/^https:/, (route) =>
            script
                ? route.fulfill({
                      contentType: 'text/javascript',
                      body: `(${script})()`,
                  })
                : route.abort(),
        )
        await page.route(/_expo\/.*\.js$/, async (route) => {
            const response = await route.fetch()
            await route.fulfill({
                response,
                body: (await response.text()).replace(
                    /(\\?")maps\1:\{/,
                    '$&$1webKey$1:$1test-key$1,',
                ),
            })
        })
    }
}

function marker(page: Page, name: string) {
    return page.getByRole('group', { name: 'Map' }).getByRole('img', { name })
}

async function spread(page: Page) {
    const [first, last] = [
        await marker(page, 'Main gate').boundingBox(),
        await marker(page, 'Loading dock').boundingBox(),
    ]
    return { left: Math.round(first.x), width: Math.round(last.x - first.x) }
}

test(
    'where Google cannot be reached, the plan view still pans, zooms and fits',
    { tag: '@map' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        let askedGoogle
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
            before: (newPage) => {
                askedGoogle = newPage.waitForRequest(
                    /maps\.googleapis\.com.*key=test-key/,
                )
                return withKey()(newPage)
            },
        })
        await askedGoogle
        await expect(
            page.getByRole('group', { name: 'Map' }).getByText(PLAN_VIEW),
        ).toBeVisible()
        await page.getByRole('button', { name: 'Show everything' }).click()
        await expect(page.getByText('Sound is blocked')).toBeHidden()
        await page.getByRole('button', { name: 'Show everything' }).click()
        const fitted = await spread(page)

        await page.mouse.move(1000, 800)
        await page.mouse.down()
        await page.mouse.move(1050, 800, { steps: 10 })
        await page.mouse.up()
        await expect
            .poll(async () => (await spread(page)).left)
            .toBeGreaterThan(fitted.left + 20)

        await page.mouse.wheel(0, 240)
        await expect
            .poll(async () => (await spread(page)).width / fitted.width)
            .toBeCloseTo(0.5, 1)

        await page.getByRole('button', { name: 'Show everything' }).click()
        await expect.poll(() => spread(page)).toEqual(fitted)
    },
)

test(
    "Google's tiles follow the view and the theme, and a refused key brings the plan view back",
    { tag: '@map' },
    async ({ firm, open }) => {
        const { round, site } = await planDepot(firm)
        const page = await open(firm.operator, {
            address: `/record/${round.id}`,
            before: withKey(fakeGoogleMaps),
        })
        const seen = () =>
            page.evaluate(() => ({
                ...globalThis.seenByGoogle?.center,
                ground: globalThis.seenByGoogle?.styles?.[0].stylers[0].color,
            }))
        await expect.poll(seen).toEqual({
            lat: expect.closeTo(site.lat),
            lng: expect.closeTo(site.lng),
            ground: '#EBEFF9',
        })
        await page.emulateMedia({ colorScheme: 'dark' })
        await expect.poll(seen).toMatchObject({ ground: '#111828' })

        await page.evaluate(() => globalThis.seenByGoogle.fire('tilesloaded'))
        await expect(
            page.getByRole('group', { name: 'Map' }).getByText(PLAN_VIEW),
        ).toBeHidden()
        await expect(marker(page, 'Reception')).toBeVisible()

        await page.evaluate(() => globalThis.gm_authFailure())
        await expect(
            page.getByRole('group', { name: 'Map' }).getByText(PLAN_VIEW),
        ).toBeVisible()
        await expect(marker(page, 'Reception')).toBeVisible()
    },
)

test(
    'circles that overlap are one shape, so that their tint does not add up',
    { tag: '@map' },
    async ({ firm, open }) => {
        const { site } = await planDepot(firm)
        const page = await open(firm.admin, { address: `/sites/${site.id}` })

        const tinted = page
            .getByRole('group', { name: 'Map' })
            .locator('[fill-opacity]')

        await expect(tinted).toHaveCount(1)
        await expect(tinted).toHaveAttribute('d', /^(M[^M]+){3}$/)
    },
)
