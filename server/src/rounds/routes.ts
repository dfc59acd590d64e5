import type { FastifyInstance } from 'fastify'

export function roundRoutes(_app: FastifyInstance): void {}
