import { occurrencesApi } from '@wardline/domain/occurrences/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import {
    deleteOccurrence,
    editOccurrence,
    reportOccurrence,
} from './operations.ts'

export function occurrenceRoutes(app: FastifyInstance): void {
    const { context } = app
    serve(app, occurrencesApi.report, (call) => reportOccurrence(context, call))
    serve(app, occurrencesApi.edit, (call) => editOccurrence(context, call))
    serve(app, occurrencesApi.remove, (call) => deleteOccurrence(context, call))
}
