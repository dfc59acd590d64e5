import path from 'node:path'
import checkDatabase from '../../dev/server/checkDatabase.ts'
import { buildWeb } from '../../scripts/buildWeb.ts'
import { REPOSITORY, runExpo } from '../../scripts/expo.ts'

async function buildDevEntry() {
    const cwd = path.join(REPOSITORY, 'dev')
    await runExpo(['export', '--platform', 'web'], { cwd })
    return path.join(cwd, 'dist')
}

/** Builds both entries for the browser. Either variable can name a build to use again. */
export default async function prepare() {
    await checkDatabase()
    process.env.WARDLINE_DEV_BUILD ??= await buildDevEntry()
    process.env.WARDLINE_WEB_BUILD ??= await buildWeb('.expo/dist')
}
