import type { Page } from '@playwright/test'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import type { Firm } from '../../dev/server/fixtures/firm.ts'

/** Answers for the test logins of `npm run dev`, with this firm's people. Pass the result to `open` as `before`. */
export function serveTestLogins({
    guard,
    operator,
    admin,
    organisation,
}: Firm) {
    const people = [guard, operator, admin]
    const logins = people.map(({ email, name, role }) => ({
        email,
        name,
        role,
        organisation: organisation.name,
        hint: email,
    }))

    return (page: Page) =>
        page.context().route('**/dev/logins', async (route) => {
            const chosen = people.find(
                ({ email }) => email === route.request().postDataJSON()?.email,
            )
            await route.fulfill({
                json: chosen
                    ? {
                          token: chosen.token,
                          account: await chosen.call(signInApi.me),
                      }
                    : { logins },
            })
        })
}

export function devPanel(page: Page) {
    return page.getByRole('complementary', {
        name: /^(Simulated phone|Test logins)$/,
    })
}
