import { gatherCast } from '../../dev/server/demo/cast.ts'
import { seedDemo } from '../../dev/server/demo/seedDemo.ts'
import type { TestServer } from '../../testing/testServer.ts'

/** Plays the demo firm's week on a stage that has no other firm, and gives its people by name. */
export async function stageDemo(testServer: TestServer) {
    const { sweeper } = testServer.server
    await sweeper.stop()
    await seedDemo({ ...testServer, sweep: sweeper.sweep })
    sweeper.start()
    return gatherCast(testServer)
}
