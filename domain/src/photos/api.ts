import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id, instantInQuery } from '../api/fields.ts'
import { point } from '../geo/position.ts'

export const PHOTO_LONG_EDGE_PX = 1600
export const MAX_PHOTO_BYTES = 500_000
export const PHOTO_TYPE = 'image/jpeg'

/** `original` is the uploaded bytes. The other two are copies, and `stamped` has the time and position burnt in. */
export const photoCopy = z.enum(['original', 'stamped', 'thumbnail'])
export type PhotoCopy = z.infer<typeof photoCopy>

const params = z.object({ photoId: id })

/** When and where a photo was taken, by the phone. `threadId` is its round or emergency, and a reference photo has none. */
export const photoMetadata = z.object({
    at: instantInQuery,
    /** As in a capture. */
    reckonedAt: instantInQuery.optional(),
    lat: z.coerce.number<number>().pipe(point.shape.lat).optional(),
    lng: z.coerce.number<number>().pipe(point.shape.lng).optional(),
    threadId: id.optional(),
})
export type PhotoMetadata = z.infer<typeof photoMetadata>

const jpeg = z.instanceof(Uint8Array) as z.ZodType<Uint8Array, Uint8Array>

export const photosApi = {
    upload: endpoint({
        method: 'PUT',
        path: '/api/photos/:photoId',
        summary: 'Store a JPEG under an id that the phone chose',
        access: 'member',
        params,
        query: photoMetadata,
        body: jpeg,
        reply: okReply,
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/photos/:photoId',
        summary: 'A stored photo, as JPEG',
        access: 'member',
        params,
        query: z.object({ copy: photoCopy.default('stamped') }),
        reply: jpeg,
    }),
}
