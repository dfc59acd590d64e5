import { expect, jest, test } from '@jest/globals'
import * as fc from 'fast-check'
import { createMemoryStorage, createTestErrorLog } from '../test/testDevices'
import { createDrafts, getDraftKey } from './drafts'

const KEY = getDraftKey('tomas', 'note.1')

async function openDrafts(storage = createMemoryStorage()) {
    const drafts = createDrafts(storage, createTestErrorLog())
    await drafts.restore()
    return drafts
}

test('through lost requests, lost replies, edits and restarts, a text that is sent is stored once', async () => {
    const steps = fc.array(
        fc.constantFrom('edit', 'restart', 'send', 'loseRequest', 'loseReply'),
        { minLength: 20 },
    )
    await fc.assert(
        fc.asyncProperty(steps, async (story) => {
            const storage = createMemoryStorage()
            const server = new Map<string, unknown>()
            const arrived = new Set<unknown>()
            let drafts = await openDrafts(storage)
            let typed: string | undefined

            for (const [index, step] of story.entries()) {
                if (step === 'restart') drafts = await openDrafts(storage)
                else if (step === 'edit' || !typed) {
                    typed = `Text ${index}`
                    drafts.save(KEY, typed)
                } else
                    await drafts
                        .send(KEY, typed, async (clientId) => {
                            if (step === 'loseRequest') throw new Error(step)
                            arrived.add(typed)
                            if (!server.has(clientId))
                                server.set(clientId, typed)
                            if (step === 'loseReply') throw new Error(step)
                            typed = undefined
                            drafts.save(KEY)
                        })
                        .catch(() => undefined)
                expect(drafts.store.getState()[KEY]?.value).toBe(typed)
            }

            expect([...server.values()]).toEqual([...arrived])
        }),
        { seed: 11 },
    )
})

test('a draft of format 1 opens with its clientId, beside a row that cannot be read', async () => {
    const drafts = await openDrafts(
        createMemoryStorage(
            new Map([
                ['wardline.draft.tomas.note.0', '{"format":1,"ke'],
                [
                    'wardline.draft.tomas.note.1',
                    String.raw`{"format":1,"key":"wardline.draft.tomas.note.1","value":{"note":"Safe "},"attempt":{"clientId":"c1","sent":"{\"note\":\"Safe\"}"}}`,
                ],
            ]),
        ),
    )
    const write = jest.fn(async (_clientId: string) => undefined)

    expect(drafts.store.getState()[KEY]?.value).toEqual({ note: 'Safe ' })
    await drafts.send(KEY, { note: 'Safe' }, write)
    expect(write).toHaveBeenCalledWith('c1')
    await drafts.send(KEY, { note: 'Safe' }, write)
    expect(write).not.toHaveBeenLastCalledWith('c1')
})

test('a device that is full still holds a draft, and sends it', async () => {
    const drafts = await openDrafts({
        ...createMemoryStorage(),
        setItem: () => Promise.reject(new Error('SQLITE_FULL')),
    })
    const write = jest.fn(async () => undefined)

    drafts.save(KEY, 'Safe')
    await drafts.send(KEY, 'Safe', write)

    expect(drafts.store.getState()[KEY]?.value).toBe('Safe')
    expect(write).toHaveBeenCalledTimes(1)
})
