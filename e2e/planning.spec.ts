import { expect } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound, walkRound } from '../dev/server/fixtures/roundSteps.ts'
import { createCustomer, signInWithCode } from './support/accounts.ts'
import {
    addStartTime,
    assign,
    captureAt,
    chooseZone,
    field,
    heading,
    press,
    takeReferencePhoto,
} from './support/planning.ts'
import { PHONE, setPhone, test } from './support/test.ts'

test(
    'an admin takes an empty organisation to a round that its patroller sees today',
    { tag: '@check-01' },
    async ({ testServer, open }) => {
        test.slow()
        async function acceptInvitation(email: string) {
            const { text } = await testServer.mailbox.take(email)
            const page = await open(null, {
                address: /http\S+/.exec(text)![0],
                viewport: PHONE,
            })
            await signInWithCode(page, testServer.mailbox, email)
            return page
        }
        await createCustomer(testServer, {
            name: 'Quayside Guarding',
            adminName: 'Helen Marsh',
            adminEmail: 'helen@quayside.example',
        })
        const admin = await acceptInvitation('helen@quayside.example')
        await expect(
            admin.getByRole('progressbar', { name: '0 of 4 steps done' }),
        ).toBeVisible()

        await press(admin, 'Add a site')
        await field(admin, 'Name').fill('Harbour Depot')
        await chooseZone(admin, 'london')
        await field(admin, 'Coordinates').fill('51,5074 N 0,0218 W')
        await press(admin, 'Save site')

        await press(admin, 'Register checkpoints')
        await field(admin, 'Name').fill('Main gate')
        await captureAt(admin, offsetPoint(HARBOUR_DEPOT, 80, 270))
        await press(admin, 'Scan tag')
        await expect(admin.getByText('Hold phone to tag')).toBeVisible()
        await setPhone(admin, { tag: '04A23F1B6C8091' })
        await expect(field(admin, 'Tag UID')).toHaveValue(
            '04:A2:3F:1B:6C:80:91',
        )
        await takeReferencePhoto(admin)
        await press(admin, 'Save')

        await press(admin, 'Invite a patroller')
        await field(admin, 'Name').fill('Amara Osei')
        await field(admin, 'E-mail address').fill('amara@quayside.example')
        await press(admin, 'Send invitation')

        await press(admin, 'Plan a round')
        await expect(heading(admin, 'New plan')).toBeVisible()
        await field(admin, 'Name').fill('Night perimeter')
        await addStartTime(admin, '10 pm')
        await assign(admin, 'Amara Osei')
        await expect(admin.getByText('22:00–23:00')).toHaveCount(5)
        await press(admin, 'Save plan')
        await expect(
            heading(admin, 'Your first rounds are planned'),
        ).toBeVisible()
        // On going back, the address changes a moment after the screen.
        await expect(admin).toHaveURL('/welcome')
        await admin.reload()
        await expect(admin).toHaveURL('/desk')

        const guard = await acceptInvitation('amara@quayside.example')
        const card = guard.getByRole('button', { name: 'Night perimeter' })
        await expect(card).toContainText('Harbour Depot')
        await expect(card).toContainText('22:00–23:00')
        await card.click()
        for (const method of ['Tag', 'Photo', 'Position'])
            await expect(
                guard.getByRole('img', { name: method, exact: true }),
            ).toBeVisible()
    },
)

test(
    'checkpoints are reordered by drag and by keyboard',
    { tag: '@admin' },
    async ({ firm, open }) => {
        const { plan } = await planDepot(firm, {
            checkpoints: {
                Gate: ['geo'],
                Yard: ['geo'],
                Dock: ['geo'],
                Roof: ['geo'],
            },
        })
        const page = await open(firm.admin, { address: '/plans' })
        const handle = (name: string) =>
            page.getByRole('img', { name: `${name}, drag handle` })
        await press(page, 'Edit plan')
        // That press takes the warning away, which moves the page up.
        await expect(page.getByText('Sound is blocked')).toBeHidden()

        await handle('1. Gate').hover()
        const target = (await handle('3. Dock').boundingBox())!
        // The list takes a drag only once it has measured its rows. A lifted row grows.
        await expect(async () => {
            await page.mouse.up()
            await page.mouse.down()
            await expect
                .poll(async () => (await handle('1. Gate').boundingBox())!.x, {
                    timeout: 3000,
                })
                .toBeLessThan(target.x)
        }).toPass()
        // The pointer keeps moving until the others give way.
        await expect(async () => {
            await page.mouse.move(target.x + 20, target.y, { steps: 5 })
            await page.mouse.move(
                target.x + 20,
                target.y + target.height * 0.6,
                { steps: 5 },
            )
            expect((await handle('3. Dock').boundingBox())!.y).toBeLessThan(
                target.y - target.height,
            )
        }).toPass()
        await page.mouse.up()
        await expect(handle('3. Gate')).toBeVisible()

        await page.getByRole('button', { name: 'Move Roof up' }).press('Enter')
        await expect(handle('3. Roof')).toBeVisible()
        await page.keyboard.press('Enter')
        await expect(handle('2. Roof')).toBeVisible()
        await press(page, 'Save plan')

        await expect(heading(page, plan.name)).toBeVisible()
        const { rounds } = await firm.guard.call(roundsApi.today)
        expect(
            rounds[0]?.visits.map(({ checkpoint }) => checkpoint.name),
        ).toEqual(['Yard', 'Roof', 'Dock', 'Gate'])
    },
)

test(
    'a plan edit leaves started and past rounds alone, and the guard sees it without refreshing',
    { tag: '@admin' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'], Yard: ['geo'] },
            plan: {
                recurrence: {
                    type: 'once',
                    date: '2027-01-14',
                    times: ['00:50', '01:00', '05:00'],
                },
            },
        })
        const today = async () =>
            (await firm.guard.call(roundsApi.today)).rounds
        const [, second] = await today()
        await walkRound(firm.guard, round)
        await startRound(firm.guard, second!)
        const begun = (await today()).filter(
            ({ status }) => status !== 'scheduled',
        )
        const guard = await open(firm.guard)
        await expect(
            guard.getByRole('button', { name: /Night perimeter.*05:00–06:00/ }),
        ).toBeVisible()

        const admin = await open(firm.admin, { address: '/plans' })
        await press(admin, 'Edit plan')
        await field(admin, 'Name').fill('Dawn check')
        await field(admin, 'Window (minutes)').fill('1,5 h')
        await press(admin, 'Choose checkpoints')
        await admin.getByRole('checkbox', { name: 'Gate' }).click()
        await press(admin, 'Done')
        await addStartTime(admin, '25:00')
        await press(admin, 'Save plan')
        await expect(
            admin.getByText('Needs attention: Schedule.'),
        ).toBeVisible()
        await addStartTime(admin, '730')
        await press(admin, 'Save plan')

        await expect(
            guard.getByRole('button', { name: 'Dawn check' }),
        ).toHaveText([/05:00–06:30.*0\/1/, /07:30–09:00.*0\/1/])
        await expect(guard.getByText('05:00–06:00')).toBeHidden()
        expect(begun).toHaveLength(2)
        expect(await today()).toEqual(expect.arrayContaining(begun))
    },
)

test(
    'at a desk, checkpoints are placed on the map, survive a refusal and a lost reply, and are deleted knowingly',
    { tag: '@admin' },
    async ({ firm, open }) => {
        const { site, checkpoints } = await planDepot(firm, {
            checkpoints: { 'Main gate': ['nfc'] },
        })
        const page = await open(firm.admin, { address: '/sites' })
        await press(page, 'Add checkpoint')
        await field(page, 'Name').fill('Side door')
        await page
            .getByRole('group', { name: 'Map' })
            .click({ position: { x: 600, y: 200 } })
        await expect(field(page, 'Coordinates')).toHaveValue(
            /^51\.50\d{3}, -0\.02\d{3}$/,
        )
        await page.getByRole('slider', { name: 'Radius' }).click()
        await press(page, 'Smaller radius')
        await field(page, 'Tag UID').fill(checkpoints[0]!.nfcUid!.toLowerCase())
        await press(page, 'Save and add next')
        await expect(
            page.getByText(
                'This tag already belongs to “Main gate” at Harbour Depot.',
            ),
        ).toBeVisible()

        await field(page, 'Tag UID').fill('04 11 22 33 44 55 66')
        await page.route('**/api/sites/*/checkpoints', async (route) => {
            if (route.request().method() !== 'POST') return route.fallback()
            await route.fetch()
            return route.abort()
        })
        await press(page, 'Save and add next')
        await expect(page.getByRole('alert')).toContainText(
            'The server cannot be reached',
        )
        await page.unrouteAll({ behavior: 'wait' })
        await press(page, 'Save and add next')
        await expect(field(page, 'Name')).toHaveValue('')
        await expect(page.getByRole('checkbox', { name: 'Tag' })).toBeChecked()
        expect(
            await firm.admin.call(checkpointsApi.list, {
                params: { siteId: site.id },
            }),
        ).toMatchObject({
            checkpoints: [
                { name: 'Main gate' },
                {
                    name: 'Side door',
                    nfcUid: '04112233445566',
                    radiusM: 100,
                    methods: ['nfc', 'geo'],
                },
            ],
        })

        await field(page, 'Name').fill('Half typed')
        await press(page, 'Back')
        await press(page, 'Discard')
        await page.getByRole('button', { name: /Main gate Radius/ }).click()
        await field(page, 'Name').fill('Old gate')
        await press(page, 'Delete checkpoint')
        await expect(page.getByRole('dialog')).toContainText(
            /Night perimeter.*will make no rounds/,
        )
        await press(page, 'Delete')
        await expect(
            page.getByRole('button', { name: /Radius \d/ }),
        ).toHaveText([/Side door/])
        expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
            { checkpointIds: [] },
        ])
    },
)
