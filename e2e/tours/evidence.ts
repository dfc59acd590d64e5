import { expect } from '@playwright/test'
import { startRound } from '../../dev/server/fixtures/roundSteps.ts'
import { sendShortTrack, walkRoundOffline } from '../support/evidence.ts'
import { visibleText } from '../support/patrol.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async (fixtures, inspect) => {
    const { phone, round, luis } = await walkRoundOffline(fixtures)
    await startRound(luis, round)
    await sendShortTrack(luis, round)
    await setPhone(phone, { airplane: false })
    await expect(visibleText(phone, /^You shared this round/)).toBeVisible({
        timeout: 45_000,
    })
    await expect(visibleText(phone, /is still waiting/)).toBeHidden()
    await expect(visibleText(phone, /^A colleague started/)).toBeHidden()
    await inspect(phone, 'shared-round')
}
