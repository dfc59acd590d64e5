import { plansApi } from '@wardline/domain/plans/api'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../dev/server/fixtures/firm.ts'

function listOf<Item>(length: number, make: (index: number) => Item): Item[] {
    return Array.from({ length }, (_, index) => make(index))
}

/** Ten plans at every limit: 100 checkpoints, 48 times a day and 20 guards. It gives the guards. */
export async function createLargestPlans(firm: Firm): Promise<Actor[]> {
    const guards = await Promise.all(
        listOf(20, (index) =>
            firm.addUser('patroller', `Night Guard ${index}`),
        ),
    )
    const { plan } = await planDepot(firm, {
        checkpoints: Object.fromEntries(
            listOf(100, (index) => [`Fire door ${index}`, ['nfc', 'geo']]),
        ),
    })
    const times = listOf(
        48,
        (index) =>
            `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
    )
    for (const name of listOf(10, (index) => `Whole estate ${index}`))
        await firm.admin.call(plansApi.create, {
            body: {
                ...plan,
                name,
                windowMin: 30,
                recurrence: {
                    type: 'daily',
                    weekdays: [1, 2, 3, 4, 5, 6, 7],
                    times,
                },
                assigneeIds: guards.map(({ id }) => id),
            },
        })
    return guards
}
