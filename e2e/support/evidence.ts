import { expect, type Page } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { SERVER_TIME_HEADER } from '@wardline/domain/api/endpoint'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { fixAt, sendTrack } from '../../dev/server/fixtures/roundSteps.ts'
import {
    beginVerifying,
    startRound,
    submitRound,
    verifyCheckpoint,
    walkOver,
} from './patrol.ts'
import { type Fixtures, setPhone } from './test.ts'

/** A round for the firm's guard and Luis, which the guard walks and submits in airplane mode. */
export async function walkRoundOffline({
    firm,
    open,
    advanceClocks,
}: Omit<Fixtures, 'testServer'>) {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round, checkpoints } = await planDepot(firm, {
        checkpoints: { 'Main gate': ['nfc', 'geo'], Reception: ['nfc', 'geo'] },
        plan: { assigneeIds: [firm.guard.id, luis.id] },
    })
    const [{ lat, lng }] = checkpoints
    const phone = await open(firm.guard, { phone: { point: { lat, lng } } })
    await expect(phone.getByText(round.name)).toBeVisible()
    await setPhone(phone, { airplane: true })
    await startRound(phone, round)
    await beginVerifying(phone)
    await verifyCheckpoint(phone, checkpoints[0])
    await walkOver(phone, checkpoints[1], () => advanceClocks(2 * MINUTE))
    await verifyCheckpoint(phone, checkpoints[1])
    await submitRound(phone)
    return { phone, round, luis }
}

/** 60 m eastwards from the first checkpoint, ending now. */
export function sendShortTrack(guard, round) {
    const { at } = guard.newWrite().capture
    return sendTrack(
        guard,
        round,
        [0, 1, 2, 3].map((leg) =>
            fixAt(
                offsetPoint(round.visits[0].checkpoint, 20 * leg, 90),
                at - (3 - leg) * 15 * SECOND,
            ),
        ),
    )
}

/** The guard is made an operator, and comes back online while the server answers 500 to every Start. */
export async function promoteWithWorkUnsent(
    { testServer, firm }: Pick<Fixtures, 'testServer' | 'firm'>,
    phone: Page,
) {
    await firm.admin.call(usersApi.change, {
        params: { userId: firm.guard.id },
        body: { role: 'operator' },
    })
    await phone.route('**/start', (route) =>
        route.fulfill({
            status: 500,
            headers: { [SERVER_TIME_HEADER]: String(testServer.clock.now()) },
            json: {},
        }),
    )
    await setPhone(phone, { airplane: false })
    await expect(phone).toHaveURL(/\/desk$/, { timeout: 45_000 })
}
