import { buildWeb } from '../../scripts/buildWeb.ts'

// With no compressed copy at all, the server would compress the bundle anew for every page that is opened.
const FAST_COMPRESSION = { brotliQuality: 1 }

/** Builds both entries for the browser. Either variable can name a build to use again. */
export default async function globalSetup() {
    process.env.WARDLINE_DEV_BUILD ??= await buildWeb('dev/dist', {
        ...FAST_COMPRESSION,
        project: 'dev',
    })
    process.env.WARDLINE_WEB_BUILD ??= await buildWeb(
        '.expo/dist',
        FAST_COMPRESSION,
    )
}
