import path from 'node:path'
import checkDatabase from '../../dev/server/checkDatabase.ts'
import { REPOSITORY, runExpo } from '../../scripts/expo.ts'

/** Exports the dev entry for the browser, unless WARDLINE_DEV_BUILD names an export to reuse. */
export default async function prepare() {
    await checkDatabase()
    if (process.env.WARDLINE_DEV_BUILD) return
    const cwd = path.join(REPOSITORY, 'dev')
    await runExpo(['export', '--platform', 'web'], { cwd })
    process.env.WARDLINE_DEV_BUILD = path.join(cwd, 'dist')
}
