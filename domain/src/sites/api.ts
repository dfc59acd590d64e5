import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { done, id } from '../api/fields.ts'
import { checkpoint, checkpointDraft, site, siteDraft } from './schemas.ts'

const ofSite = z.object({ siteId: id })
const ofCheckpoint = z.object({ checkpointId: id })

export const sitesApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/sites',
        summary: "The organisation's sites",
        access: 'desk',
        reply: z.object({ sites: z.array(site) }),
    }),
    create: endpoint({
        method: 'POST',
        path: '/api/sites',
        summary: 'Create a site',
        access: 'admin',
        body: siteDraft,
        reply: site,
    }),
}

export const checkpointsApi = {
    create: endpoint({
        method: 'POST',
        path: '/api/sites/:siteId/checkpoints',
        summary: 'Register a checkpoint',
        access: 'admin',
        params: ofSite,
        body: checkpointDraft,
        reply: checkpoint,
    }),
    revise: endpoint({
        method: 'PUT',
        path: '/api/checkpoints/:checkpointId',
        summary: 'Make a new revision of a checkpoint',
        access: 'admin',
        params: ofCheckpoint,
        body: checkpointDraft,
        reply: checkpoint,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/checkpoints/:checkpointId',
        summary: 'Delete a checkpoint and keep its history',
        access: 'admin',
        params: ofCheckpoint,
        reply: done,
    }),
}
