import type { FastifyInstance } from 'fastify'

export function trackingRoutes(_app: FastifyInstance): void {}
