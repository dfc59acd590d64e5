import { expect } from '@playwright/test'
import { SECOND } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { answerRequest, getRecords } from '../server/src/test/help.ts'
import {
    acknowledgeButton,
    banner,
    openDesk,
    pressSos,
    ringing,
} from './support/desk.ts'
import {
    acceptRequest,
    addColleagueOnPatrol,
    helperRow,
    openHelperPhone,
    reportArrival,
    sendHelper,
    sendHelperByName,
    southWestOfDepot,
    standHelperDown,
} from './support/help.ts'
import { button, heading, standAt } from './support/patrol.ts'
import { beginResolving, resolveButton } from './support/response.ts'
import { setPhone, test } from './support/test.ts'

test(
    'a colleague is found by name, comes through a reload, and is stood down by the resolution',
    { tag: '@response' },
    async ({ firm, open, advanceClocks }) => {
        await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
        const luis = await firm.addUser('patroller', 'Luis Ferro')
        await pressSos(firm.guard, {
            from: HARBOUR_DEPOT,
            note: 'Two people at the dock',
        })
        const [desk, helper, guard] = await Promise.all([
            openDesk(open, firm.operator),
            openHelperPhone(open, luis, southWestOfDepot(525)),
            open(firm.guard, {
                address: '/patrol/emergency',
                phone: { point: HARBOUR_DEPOT },
            }),
        ])
        await acknowledgeButton(desk).click()

        await sendHelperByName(desk, luis.name)
        await expect(heading(helper, 'Amara Osei needs help')).toBeVisible()
        await expect.poll(ringing(helper)).toBe(true)
        for (const text of [
            '525 m north-east',
            'Two people at the dock',
            HARBOUR_DEPOT.instructions!,
        ])
            await expect(helper.getByText(text)).toBeVisible()
        await expect(helperRow(desk, luis.name)).toContainText('Shown')

        await acceptRequest(helper)
        await expect.poll(ringing(helper)).toBe(false)
        await Promise.all([desk.reload(), helper.reload(), guard.reload()])
        await expect(guard.getByText('Luis Ferro is on the way')).toBeVisible()
        await expect(banner(desk)).toContainText('Luis Ferro is 525 m away')
        await expect(heading(helper, 'Go to Amara Osei')).toBeVisible()

        await setPhone(helper, { point: null })
        await advanceClocks(10 * SECOND)
        await standAt(helper, southWestOfDepot(400))
        await expect(guard.getByText('400 m away')).toBeVisible()

        await beginResolving(desk, 'They ran off.')
        const dialog = desk.getByRole('dialog')
        await expect(dialog).toContainText('Luis Ferro is still on the way.')
        await reportArrival(helper)
        await expect(guard.getByText('Luis Ferro has arrived')).toBeVisible()
        await expect(dialog).not.toContainText('still on the way')
        await resolveButton(desk).click()

        await expect(helper.getByText('The emergency is over')).toBeVisible()
        await expect(helper.getByText('Amara Osei')).toBeHidden()
    },
)

test(
    'a refusal and a silence prompt the desk, and an answer after the stand-down restarts nothing',
    { tag: '@response' },
    async ({ firm, open, advanceClocks }) => {
        const near = southWestOfDepot(240)
        const luis = await addColleagueOnPatrol(firm, 'Luis Ferro', near)
        const mina = await addColleagueOnPatrol(firm, 'Mina Park', near)
        await pressSos(firm.guard, { from: HARBOUR_DEPOT })
        const [desk, helper] = await Promise.all([
            openDesk(open, firm.operator),
            openHelperPhone(open, luis, near),
        ])
        await acknowledgeButton(desk).click()

        await sendHelper(desk, mina.name)
        const [request] = await getRecords(mina, 'help_assignment')
        await answerRequest(mina, request!, 'declined')
        await expect(banner(desk)).toContainText('Mina Park cannot go')

        await sendHelper(desk, luis.name)
        await expect(helperRow(desk, luis.name)).toContainText('Shown')
        await setPhone(helper, { airplane: true })
        await button(helper, 'On my way').click()
        await expect(helper.getByText('has not reached the desk')).toBeVisible()
        await advanceClocks(60 * SECOND)
        await expect(banner(desk)).toContainText('Luis Ferro has not answered')

        await standHelperDown(desk, luis.name)
        await setPhone(helper, { airplane: false })

        await expect(
            helper.getByText('There is nothing more to do'),
        ).toBeVisible()
        await expect(helper.getByText('has not reached the desk')).toBeHidden()
        expect(await getRecords(luis, 'help_assignment')).toEqual([])
        await expect(helperRow(desk, luis.name)).toContainText('Stood down')
    },
)
