import swagger from '@fastify/swagger'
import { account, organisation, user } from '@wardline/domain/accounts/schemas'
import {
    alert,
    alertDetails,
    timelineEntry,
} from '@wardline/domain/alerts/schemas'
import type { Endpoint } from '@wardline/domain/api/endpoint'
import { named, okReply } from '@wardline/domain/api/fields'
import { errorReply } from '@wardline/domain/api/problems'
import { fix, position } from '@wardline/domain/geo/position'
import { helpAssignment, helpRequest } from '@wardline/domain/help/schemas'
import { message, thread } from '@wardline/domain/messages/schemas'
import { occurrence } from '@wardline/domain/occurrences/schemas'
import { plan, recurrence } from '@wardline/domain/plans/schemas'
import {
    attempt,
    round,
    roundSummary,
    visit,
} from '@wardline/domain/rounds/schemas'
import { checkpoint, site } from '@wardline/domain/sites/schemas'
import { capture } from '@wardline/domain/time/capture'
import { siteClock } from '@wardline/domain/time/siteClock'
import { welfareCheck } from '@wardline/domain/welfare/schemas'
import type { FastifyInstance } from 'fastify'
import {
    createJsonSchemaTransform,
    createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod'
import { z } from 'zod'
import manifest from '../../package.json' with { type: 'json' }

/** Generated clients name their types after these, so a name that has been released stays. */
const SHARED_SCHEMAS = {
    Account: account,
    Alert: alert,
    AlertDetails: alertDetails,
    Attempt: attempt,
    Capture: capture,
    Checkpoint: checkpoint,
    ErrorReply: errorReply,
    Fix: fix,
    HelpAssignment: helpAssignment,
    HelpRequest: helpRequest,
    Message: message,
    Named: named,
    Occurrence: occurrence,
    OkReply: okReply,
    Organisation: organisation,
    Plan: plan,
    Position: position,
    Recurrence: recurrence,
    Round: round,
    RoundSummary: roundSummary,
    Site: site,
    SiteClock: siteClock,
    Thread: thread,
    TimelineEntry: timelineEntry,
    User: user,
    Visit: visit,
    WelfareCheck: welfareCheck,
}

/** Made from the method and path, which never change: `getAlerts`, `postAlertsByIdAcknowledge`. */
export function getOperationId({ method, path }: Endpoint): string {
    const words = path.replace(/^\/api/, '').replace(/:\w+/g, 'byId')
    return (
        method.toLowerCase() +
        words.replace(/\W{1,2}(\w)/g, (_, first: string) => first.toUpperCase())
    )
}

/** Serves the OpenAPI document, made from the schemas of the routes that are added after this. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
    const schemaRegistry = z.registry<{ id: string }>()
    for (const [id, schema] of Object.entries(SHARED_SCHEMAS))
        schemaRegistry.add(schema, { id })
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Wardline', version: manifest.version },
            components: {
                securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
            },
        },
        transform: createJsonSchemaTransform({ schemaRegistry }),
        transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    })
    app.get('/api/openapi.json', { schema: { hide: true } }, () =>
        app.swagger(),
    )
}
