import type { FastifyInstance } from 'fastify'

export function alertRoutes(_app: FastifyInstance): void {}
