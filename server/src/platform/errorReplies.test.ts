import { expect } from 'vitest'
import { NIGHT, test } from '../test/scenario.ts'

test('an unknown address gets the one error shape, in the language asked for', async ({
    stage,
}) => {
    const reply = await fetch(`${stage.url}/api/nothing`, {
        headers: { 'accept-language': 'fr-CA, es-MX;q=0.8' },
    })

    expect(reply.status).toBe(404)
    expect(reply.headers.get('x-wardline-time')).toBe(String(NIGHT))
    expect(await reply.json()).toEqual({
        error: { code: 'notFound', message: 'No se ha encontrado.' },
    })
})
