import { jest } from '@jest/globals'

// react-native-sortables gives Reanimated the dependency lists that its web build needs,
// and under Jest no scroll view has the native tag that following its offset takes.
const EXPECTED =
    /Dependencies should only be used on the web|animatedRef is not initialized in useScrollOffset/

/** Lets the real drag list mount in this test. Any other warning still fails it. */
export function allowSortableWarnings() {
    const warn = jest.mocked(console.warn)
    const original = warn.getMockImplementation()
    warn.mockImplementation((...args) => {
        if (!EXPECTED.test(String(args[0]))) original?.(...args)
    })
}
