import { signInDemoUsers } from '../../dev/server/demo/users.ts'
import { seedDemo } from '../../dev/server/demo/seedDemo.ts'
import type { TestServer } from '../../testing/testServer.ts'

/** Plays the demo firm's week on a test server that has no other firm, and gives its people by name. */
export async function seedDemoFirm(testServer: TestServer) {
    const { sweeper } = testServer.server
    await sweeper.stop()
    await seedDemo({ ...testServer, sweep: sweeper.sweep })
    sweeper.start()
    return signInDemoUsers(testServer)
}
