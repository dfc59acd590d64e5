import {
    PHOTO_TYPE,
    type PhotoCopy,
    photosApi,
} from '@wardline/domain/photos/api'
import { fromByteArray } from 'base64-js'
import type { Api } from './api'

export async function fetchPhotoDataUri(
    api: Api,
    photoId: string,
    copy: PhotoCopy,
): Promise<string> {
    const jpeg = await api.call(photosApi.read, {
        params: { photoId },
        query: { copy },
    })
    return `data:${PHOTO_TYPE};base64,${fromByteArray(jpeg)}`
}
