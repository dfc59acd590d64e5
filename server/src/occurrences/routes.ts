import type { FastifyInstance } from 'fastify'

export function occurrenceRoutes(_app: FastifyInstance): void {}
