import { OK_REPLY } from '@wardline/domain/api/fields'
import {
    MAX_PHOTO_BYTES,
    PHOTO_TYPE,
    photosApi,
} from '@wardline/domain/photos/api'
import { DAY, SECOND } from '@wardline/domain/time/units'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { requireJpeg } from './jpeg.ts'
import { getPhoto, storePhoto } from './operations.ts'

const UPLOAD_BYTES_PER_SECOND = 20 * MAX_PHOTO_BYTES

// Phones and desks are shared, so a cached photo belongs to the token that fetched it.
const PRIVATE_CACHING = {
    'cache-control': `private, max-age=${DAY / SECOND}, immutable`,
    vary: 'authorization',
}

export function photoRoutes(app: FastifyInstance): void {
    const { db } = app.context
    app.removeAllContentTypeParsers()
    app.addContentTypeParser(
        PHOTO_TYPE,
        { parseAs: 'buffer' },
        (_request, body, parsed) => {
            parsed(null, body)
        },
    )
    serve(
        app,
        photosApi.upload,
        async (call) => {
            await requireJpeg(call.body)
            await storePhoto(db, call)
            return OK_REPLY
        },
        {
            lane: 'photoUploads',
            bodyLimit: MAX_PHOTO_BYTES,
            bytesPerSecond: UPLOAD_BYTES_PER_SECOND,
        },
    )
    serve(
        app,
        photosApi.read,
        async ({ caller, params, query, reply }) => {
            const bytes = await getPhoto(db, caller, params.photoId, query.copy)
            reply.type(PHOTO_TYPE).headers(PRIVATE_CACHING)
            return bytes
        },
        { lane: 'photoReads' },
    )
}
