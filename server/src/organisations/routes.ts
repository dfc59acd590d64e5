import type { FastifyInstance } from 'fastify'

export function organisationRoutes(_app: FastifyInstance): void {}
