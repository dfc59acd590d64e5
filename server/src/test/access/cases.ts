import type { Stage } from '../../../../dev/server/stage.ts'
import { accountCases } from './accountCases.ts'
import { deskCases } from './deskCases.ts'
import type { Patch } from './patch.ts'
import { patrolCases } from './patrolCases.ts'
import { planningCases } from './planningCases.ts'
import { send } from './trespass.ts'

// In this order each rightful call can succeed after those before it.
export const cases = [
    ...deskCases,
    ...patrolCases,
    ...planningCases,
    ...accountCases,
]

export function nameOf({ method, path }: { method: string; path: string }) {
    return `${method} ${path}`
}

export const reads = cases.filter(({ endpoint }) => endpoint.method === 'GET')

export async function allReadsOf(patch: Patch<Stage>, which = reads) {
    const replies = []
    for (const { endpoint, allowed, callFor } of which)
        replies.push(
            await send(
                patch.stage,
                endpoint,
                patch.people[allowed[0]].token,
                await callFor(patch),
            ),
        )
    return replies
}
