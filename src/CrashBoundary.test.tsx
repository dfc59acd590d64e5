import { expect, jest, test } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { CrashBoundary } from './CrashBoundary'

function Broken(): never {
    throw new RangeError('No theme')
}

test('a render error outside the screens is rethrown where the global handler sees it', async () => {
    jest.useFakeTimers()
    jest.mocked(console.error).mockImplementation(() => undefined)

    await render(
        <CrashBoundary>
            <Broken />
        </CrashBoundary>,
    )

    expect(() => jest.runOnlyPendingTimers()).toThrow('No theme')
})
