import { z } from 'zod'
import { creationOf, editOf } from '../api/edits.ts'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id } from '../api/fields.ts'
import { point } from '../geo/position.ts'
import {
    checkpoint,
    checkpointDraft,
    site,
    siteDraft,
    siteOverview,
} from './schemas.ts'

const siteParams = z.object({ siteId: id })
const checkpointParams = z.object({ checkpointId: id })

const timeZoneChoice = z.object({
    name: z.string(),
    offsetMin: z.number(),
    cities: z.array(z.string()),
    /** What else people search for it by, in each language, such as its country or "Pacific Time". */
    otherNames: z.array(z.string()),
})
export type TimeZoneChoice = z.infer<typeof timeZoneChoice>

export const sitesApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/sites',
        summary: "The organisation's sites",
        access: 'desk',
        reply: z.object({ sites: z.array(site) }),
    }),
    overview: endpoint({
        method: 'GET',
        path: '/api/sites/overview',
        summary: 'The sites, each with its number of checkpoints',
        access: 'admin',
        reply: z.object({ sites: z.array(siteOverview) }),
    }),
    create: endpoint({
        method: 'POST',
        path: '/api/sites',
        summary: 'Create a site',
        access: 'admin',
        body: creationOf(siteDraft),
        reply: site,
    }),
    update: endpoint({
        method: 'PUT',
        path: '/api/sites/:siteId',
        summary: 'Change a site. A new time zone moves its scheduled rounds',
        access: 'admin',
        params: siteParams,
        body: editOf(siteDraft),
        reply: site,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/sites/:siteId',
        summary:
            'Delete a site with its checkpoints and plans, and keep their history',
        access: 'admin',
        params: siteParams,
        reply: okReply,
    }),
    timeZones: endpoint({
        method: 'GET',
        path: '/api/time-zones',
        summary:
            'The time zones that a site can have, with their present offsets',
        access: 'admin',
        reply: z.object({ zones: z.array(timeZoneChoice) }),
    }),
    timeZoneAt: endpoint({
        // A position in the address would end up in the logs of proxies.
        method: 'POST',
        path: '/api/time-zones/at',
        summary:
            'The time zone at a position, which may be wrong near a border',
        access: 'admin',
        body: point,
        reply: z.object({ timeZone: z.string().nullable() }),
    }),
}

export const checkpointsApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/sites/:siteId/checkpoints',
        summary: "A site's checkpoints, in the order they were registered",
        access: 'admin',
        params: siteParams,
        reply: z.object({ checkpoints: z.array(checkpoint) }),
    }),
    create: endpoint({
        method: 'POST',
        path: '/api/sites/:siteId/checkpoints',
        summary: 'Register a checkpoint',
        access: 'admin',
        params: siteParams,
        body: creationOf(checkpointDraft),
        reply: checkpoint,
    }),
    revise: endpoint({
        method: 'PUT',
        path: '/api/checkpoints/:checkpointId',
        summary: 'Make a new revision of a checkpoint',
        access: 'admin',
        params: checkpointParams,
        body: editOf(checkpointDraft),
        reply: checkpoint,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/checkpoints/:checkpointId',
        summary: 'Delete a checkpoint and keep its history',
        access: 'admin',
        params: checkpointParams,
        reply: okReply,
    }),
}
