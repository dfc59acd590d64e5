import { expect, jest, test } from '@jest/globals'
import { File, Paths } from 'expo-file-system'
import { createPhonePhotoFiles } from './phonePhotoFiles'

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

test('a photo is kept among the documents, across a restart, until it is removed', async () => {
    expect(await createPhonePhotoFiles().names()).toEqual([])
    await createPhonePhotoFiles().save('gate.jpg', Uint8Array.of(1))
    await createPhonePhotoFiles().save('gate.jpg', JPEG)

    const files = createPhonePhotoFiles()
    expect(await files.names()).toEqual(['gate.jpg'])
    expect(await files.read('gate.jpg')).toEqual(JPEG)
    expect(await files.getUri('gate.jpg')).toBe(
        `${Paths.document.uri}photos/gate.jpg`,
    )

    await files.remove('gate.jpg')
    await files.remove('gate.jpg')
    expect(await files.read('gate.jpg')).toBeNull()
    expect(await files.getUri('gate.jpg')).toBeNull()
})

test('a disk that fills half-way is reported, and no broken photo is kept', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function (
        this: File,
    ) {
        this.writeSync(JPEG.slice(0, 2))
        throw new Error('No space left on device')
    })
    const files = createPhonePhotoFiles()
    await expect(files.save('dock.jpg', JPEG)).rejects.toThrow('No space left')
    expect(await files.read('dock.jpg')).toBeNull()
})
