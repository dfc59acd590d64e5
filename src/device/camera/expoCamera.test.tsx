import { beforeEach, expect, jest, test } from '@jest/globals'
import { render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { createRef } from 'react'
import type { CameraHandle } from './camera'
import { expoCamera } from './expoCamera'

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-camera', () => {
    const { createElement, useImperativeHandle } =
        jest.requireActual<Record<string, (...given: unknown[]) => unknown>>(
            'react',
        )
    return {
        Camera: { requestCameraPermissionsAsync: jest.fn() },
        CameraView: function Lens({ ref, ...props }: { ref: unknown }) {
            useImperativeHandle!(ref, () => ({
                takePictureAsync: async () => ({ uri: mockTempFile() }),
            }))
            return createElement!('View', { ...props, testID: 'lens' })
        },
    }
})

let filesMade = 0
let bitmapsHeld = 0
let tries: string[] = []

function mockTempFile() {
    filesMade += 1
    const file = new File(Paths.cache, `${filesMade}.jpg`)
    file.create()
    return file.uri
}

function encodeTo(bytesAt: (longEdge: number, quality: number) => number) {
    const hold = () => {
        bitmapsHeld += 1
        return () => {
            bitmapsHeld -= 1
        }
    }
    const manipulate = (
        _uri: string,
        { maxWidth, maxHeight }: Record<string, number>,
    ) => ({
        release: hold(),
        renderAsync: async () => ({
            release: hold(),
            saveAsync: async ({ compress }: { compress: number }) => {
                tries.push(`${maxWidth}x${maxHeight} at ${compress}`)
                const base64 = Buffer.alloc(
                    bytesAt(maxWidth!, compress),
                    0xd8,
                ).toString('base64')
                return { uri: mockTempFile(), base64 }
            },
        }),
    })
    jest.mocked(ImageManipulator.manipulate).mockImplementation(
        manipulate as never,
    )
}

async function openViewfinder() {
    const shutter = createRef<CameraHandle>()
    const events = { onReady: jest.fn(), onUnavailable: jest.fn() }
    await render(
        <expoCamera.Viewfinder ref={shutter} subject="Main gate" {...events} />,
    )
    return { shutter: shutter.current!, ...events }
}

beforeEach(() => {
    tries = []
})

test('a photo is 1,600 px at the best quality under 500 KB, and leaves nothing behind', async () => {
    encodeTo((_, quality) => (quality > 0.6 ? 500_000 : 499_999))
    const { shutter } = await openViewfinder()
    const jpeg = await shutter.capture()

    expect([jpeg.length, jpeg[0]]).toEqual([499_999, 0xd8])
    expect(tries).toEqual(['1600x1600 at 0.8', '1600x1600 at 0.6'])
    expect(Paths.cache.list()).toEqual([])
    expect(bitmapsHeld).toBe(0)
})

test('a photo too grainy for any quality is made smaller, not lost', async () => {
    encodeTo((longEdge) => (longEdge === 1600 ? 510_000 : 1000))
    const { shutter } = await openViewfinder()
    expect(await shutter.capture()).toHaveLength(1000)
    expect(tries.at(-1)).toBe('1200x1200 at 0.8')
})

test('a full disk is reported, and leaves nothing behind either', async () => {
    encodeTo(() => {
        throw new Error('No space left on device')
    })
    const { shutter } = await openViewfinder()
    await expect(shutter.capture()).rejects.toThrow('No space left')
    expect(Paths.cache.list()).toEqual([])
    expect(bitmapsHeld).toBe(0)
})

test('reports a refused permission, a ready camera and one that will not start', async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({
        granted: false,
    } as never)
    expect(await expoCamera.askPermission()).toBe('denied')

    const { onReady, onUnavailable } = await openViewfinder()
    expect(screen.getByRole('img', { name: 'Main gate' })).toBeTruthy()
    const camera = screen.getByTestId('lens').props
    camera.onCameraReady()
    expect(onReady).toHaveBeenCalledTimes(1)
    camera.onMountError({ message: 'Camera in use' })
    expect(onUnavailable).toHaveBeenCalledTimes(1)
})

test('a photo follows how the phone is held, even under rotation lock', async () => {
    await openViewfinder()

    expect(screen.getByTestId('lens')).toHaveProp(
        'responsiveOrientationWhenOrientationLocked',
        true,
    )
})
