import { expect, jest, test } from '@jest/globals'
import { callsApi } from '@wardline/domain/alerts/callsApi'
import { MINUTE } from '@wardline/domain/time/units'
import { startLive } from '../../test/deskSamples'
import { NIGHT, sampleAccount, sampleAlert } from '../../test/samples'

const alert = sampleAlert()
const callee = { role: 'police', name: '', number: '999' } as const

test('a call made with the server down is logged once, at its own time, also after a new sign-in', async () => {
    const { callLog, server, session } = await startLive('operator')
    callLog.add(alert.id, callee)
    await jest.advanceTimersByTimeAsync(MINUTE)
    await session.signOut()

    server.on(callsApi.log, alert)
    for (const token of ['second', 'third']) {
        await session.signIn({ token, account: sampleAccount('operator') })
        await jest.advanceTimersByTimeAsync(MINUTE)
    }

    expect(server.callsTo(callsApi.log)).toMatchObject([
        { body: { at: NIGHT, callee } },
    ])
})
