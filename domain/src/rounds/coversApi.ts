import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id, okReply } from '../api/fields.ts'
import { siteClock } from '../time/siteClock.ts'
import { cover, coverDraft } from './cover.ts'

export const coversApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/covers',
        summary:
            'Present and coming cover, with the clock of the site where it is earliest',
        access: 'desk',
        reply: z.object({ covers: z.array(cover), clock: siteClock }),
    }),
    add: endpoint({
        method: 'POST',
        path: '/api/covers',
        summary:
            'Replace one patroller with another between two times, in rounds made later too. A repeat changes nothing',
        access: 'desk',
        body: coverDraft,
        reply: cover,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/covers/:coverId',
        summary:
            'End a cover, which gives back the rounds that nobody has started',
        access: 'desk',
        params: z.object({ coverId: id }),
        reply: okReply,
    }),
}
