import { expect, jest, test } from '@jest/globals'
import { browserCamera } from './browserCamera'

jest.mock('expo-camera', () => ({
    CameraView: { isAvailableAsync: async () => true },
}))
jest.mock('expo-image-manipulator', () => ({}))

function answerWith(getUserMedia: () => Promise<unknown>) {
    Object.defineProperty(globalThis, 'navigator', {
        configurable: true,
        value: { mediaDevices: { getUserMedia } },
    })
}

const failure = (name: string) => () =>
    Promise.reject(Object.assign(new Error(name), { name }))

test('a camera that is allowed is let go again for the viewfinder', async () => {
    const stop = jest.fn()
    answerWith(async () => ({ getTracks: () => [{ stop }] }))

    expect(await browserCamera.askPermission()).toBe('granted')
    expect(stop).toHaveBeenCalledTimes(1)
})

test('a camera that another program holds is not taken for a refusal', async () => {
    answerWith(failure('NotAllowedError'))
    expect(await browserCamera.askPermission()).toBe('denied')

    answerWith(failure('NotReadableError'))
    await expect(browserCamera.askPermission()).rejects.toThrow(
        'NotReadableError',
    )
})
