import { expect, test } from 'vitest'
import { sourcesOf, strangersAmong } from './bundleSources.ts'

test("a stand-in is found inside an indexed source map, and a library's own dev folder is let be", () => {
    const sources = sourcesOf({
        sections: [
            {
                map: {
                    sources: [
                        '/src/startWardline.tsx',
                        '/node_modules/expo/dev/log.js',
                    ],
                },
            },
            { map: { sources: ['/dev/app/standIns/simulatedLocator.ts'] } },
        ],
    })

    expect(strangersAmong(sources)).toEqual([
        '/dev/app/standIns/simulatedLocator.ts',
    ])
})

test('a source map with none of the app in it is not taken for a clean one', () => {
    expect(() => strangersAmong([])).toThrow('proves nothing')
})
