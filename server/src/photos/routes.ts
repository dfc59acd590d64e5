import type { FastifyInstance } from 'fastify'

export function photoRoutes(_app: FastifyInstance): void {}
