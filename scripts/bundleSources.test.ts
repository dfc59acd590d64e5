import { expect, test } from 'vitest'
import { listSources, findNonProductSources } from './bundleSources.ts'

test("a stand-in is found inside an indexed source map, and a library's own dev folder is ignored", () => {
    const sources = listSources({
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

    expect(findNonProductSources(sources)).toEqual([
        '/dev/app/standIns/simulatedLocator.ts',
    ])
})

test('a test rig is not product code', () => {
    expect(
        findNonProductSources([
            '/src/startWardline.tsx',
            '/testing/memoryServer.ts',
        ]),
    ).toEqual(['/testing/memoryServer.ts'])
})

test('a source map with none of the app in it is not taken for a clean one', () => {
    expect(() => findNonProductSources([])).toThrow('proves nothing')
})
