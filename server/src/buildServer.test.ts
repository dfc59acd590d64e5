import { expect } from 'vitest'
import app from '../../package.json' with { type: 'json' }
import { NIGHT, test } from './test/scenario.ts'

test('an unknown address gets the one error shape, in the language asked for', async ({
    testServer,
}) => {
    const reply = await fetch(`${testServer.url}/api/nothing`, {
        headers: { 'accept-language': 'fr-CA, es-MX;q=0.8' },
    })

    expect(reply.status).toBe(404)
    expect(reply.headers.get('x-wardline-time')).toBe(String(NIGHT))
    expect(await reply.json()).toEqual({
        error: { code: 'notFound', message: 'No se ha encontrado.' },
    })
})

test('the OpenAPI document describes every endpoint that is served', async ({
    testServer,
}) => {
    const { info, paths } = await (
        await fetch(`${testServer.url}/api/openapi.json`)
    ).json()

    expect(info.version).toBe(app.version)
    const undescribed = testServer.server.routes.filter(
        ({ endpoint, path, method }) =>
            endpoint &&
            paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]
                ?.summary !== endpoint.summary,
    )
    expect(undescribed.map(({ path }) => path)).toEqual([])
    expect(
        paths['/api/sos'].post.requestBody.content['application/json'].schema
            .required,
    ).toEqual(['clientId'])
})
