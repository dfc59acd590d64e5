import { test as base } from 'vitest'
import { type Firm, foundFirm } from '../../../dev/server/firm.ts'
import {
    openStage,
    type Stage,
    type StageOptions,
} from '../../../dev/server/stage.ts'

/** A Thursday night in winter, when London time is UTC. */
export const NIGHT = Date.parse('2027-01-14T01:00:00Z')

/** A fresh database, the real server, a mailbox and a clock that stands still. A logged error fails the test. */
export const test = base.extend<{
    stageOptions: Partial<StageOptions>
    stage: Stage
    firm: Firm
}>({
    stageOptions: {},
    stage: async ({ task, stageOptions }, use) => {
        const stage = await openStage({
            startAt: NIGHT,
            ticking: false,
            ...stageOptions,
        })
        await use(stage)
        await stage.close()
        if (stage.loggedErrors.length > 0)
            throw new Error(
                `"${task.name}" logged:\n${stage.loggedErrors.join('')}`,
            )
    },
    firm: async ({ stage }, use) => {
        await use(await foundFirm(stage))
    },
})
