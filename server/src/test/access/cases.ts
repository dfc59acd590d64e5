import type { TestServer } from '../../../../testing/testServer.ts'
import { accountCases } from './accountCases.ts'
import { callCases } from './callCases.ts'
import { conversationCases } from './conversationCases.ts'
import { deskCases } from './deskCases.ts'
import { helpCases } from './helpCases.ts'
import type { TenantFixture } from './tenantFixture.ts'
import { patrolCases } from './patrolCases.ts'
import { planningCases } from './planningCases.ts'
import { welfareCases } from './welfareCases.ts'
import { scheduleCases } from './scheduleCases.ts'
import { send } from './isolationChecks.ts'

// In this order each permitted call can succeed after those before it.
export const cases = [
    ...callCases,
    ...conversationCases,
    ...helpCases,
    ...deskCases,
    ...welfareCases,
    ...patrolCases,
    ...scheduleCases,
    ...planningCases,
    ...accountCases,
]

export function formatRoute({
    method,
    path,
}: {
    method: string
    path: string
}) {
    return `${method} ${path}`
}

export const reads = cases.filter(({ endpoint }) => endpoint.method === 'GET')

export async function sendAllReads(
    fixture: TenantFixture<TestServer>,
    which = reads,
) {
    const replies = []
    for (const { endpoint, allowed, callFor } of which)
        replies.push(
            await send(
                fixture.testServer,
                endpoint,
                fixture.people[allowed[0]].token,
                await callFor(fixture),
            ),
        )
    return replies
}
