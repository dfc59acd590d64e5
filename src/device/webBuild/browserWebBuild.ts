import { SERVER_TIME_HEADER } from '@wardline/domain/api/endpoint'
import type { WebBuild } from './webBuild'

// The bundler names each script after its content.
function getScripts(page: Document): (string | null)[] {
    return Array.from(page.querySelectorAll('script[src]'), (script) =>
        script.getAttribute('src'),
    )
}

export const browserWebBuild: WebBuild = {
    isReplaced: async () => {
        const reply = await fetch('/')
        if (!reply.ok || !reply.headers.has(SERVER_TIME_HEADER))
            throw new Error('The page did not come from the server.')
        const served = new DOMParser().parseFromString(
            await reply.text(),
            'text/html',
        )
        const running = getScripts(document)
        return getScripts(served).some((script) => !running.includes(script))
    },
    reload: () => {
        location.reload()
    },
}
