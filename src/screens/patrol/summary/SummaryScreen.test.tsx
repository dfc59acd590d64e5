import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { skipReason } from '@wardline/domain/rounds/api'
import { MINUTE } from '@wardline/domain/time/units'
import { patrol as english } from '../../../i18n/locales/en/patrol'
import { patrol as spanish } from '../../../i18n/locales/es/patrol'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'
import { NIGHT } from '../../../test/samples'

test('Submit waits for a reason for every pending checkpoint, and keeps those given so far', async () => {
    const round = startedRound({ 'Main gate': ['nfc'], Roof: ['geo'] })
    const { press, queued } = await openPatrolApp(
        `/patrol/round/${round.id}/summary`,
        [round],
    )

    await press('Submit round')
    await press('Way blocked', 'radio')
    await press('Skip')
    await screen.findByText('Skip Roof')
    await press('Cancel')
    expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen()
    expect(queued('submit')).toEqual([])

    await press('Submit round')
    await press('Area unsafe', 'radio')
    await press('Skip and submit')

    expect(await screen.findByText('Completed with skips')).toBeOnTheScreen()
    expect(screen.getByText(/still waiting on this phone/)).toBeOnTheScreen()
    expect(queued('skip')).toMatchObject([
        { reason: 'Way blocked' },
        { reason: 'Area unsafe' },
    ])
    expect(queued('submit')).toHaveLength(1)
})

test('every quick reason is long enough, in each language', () => {
    const reasons = [english, spanish].flatMap(({ skip }) =>
        Object.values(skip.reasons),
    )

    expect(
        reasons.filter((reason) => !skipReason.safeParse(reason).success),
    ).toEqual([])
})

test('a round that synced late shows both times', async () => {
    const round = {
        ...startedRound(),
        status: 'completed' as const,
        endedAt: NIGHT + 40 * MINUTE,
        syncedLateAt: NIGHT + 80 * MINUTE,
    }
    await openPatrolApp(`/patrol/round/${round.id}/summary`, [round])

    expect(
        await screen.findByText(
            /^Synced late: ended .*01:40 by the phone, received .*02:20/,
        ),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('Duration: 40 min')).toBeOnTheScreen()
})
