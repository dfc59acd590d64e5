import { gatherCast } from '../../dev/server/demo/cast.ts'
import { seedDemo } from '../../dev/server/demo/seedDemo.ts'
import type { Stage } from '../../dev/server/stage.ts'

/** Plays the demo firm's week on a stage that has no other firm, and gives its people by name. */
export async function stageDemo(stage: Stage) {
    const { sweeper } = stage.server
    await sweeper.stop()
    await seedDemo({ ...stage, sweep: sweeper.sweep })
    sweeper.start()
    return gatherCast(stage)
}
