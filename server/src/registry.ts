import type { FastifyInstance } from 'fastify'
import { callRoutes } from './alerts/callRoutes.ts'
import { alertDeadlines } from './alerts/deadlines.ts'
import { alertRoutes } from './alerts/routes.ts'
import { authDeadlines } from './auth/deadlines.ts'
import { authRoutes } from './auth/routes.ts'
import { liveRoutes } from './live/routes.ts'
import { mailDeadlines } from './mail/deadlines.ts'
import { messageRoutes } from './messages/routes.ts'
import { occurrenceRoutes } from './occurrences/routes.ts'
import { organisationRoutes } from './organisations/routes.ts'
import { photoRoutes } from './photos/routes.ts'
import { planDeadlines } from './plans/deadlines.ts'
import { planRoutes } from './plans/routes.ts'
import { reportRoutes } from './reports/routes.ts'
import { roundDeadlines } from './rounds/deadlines.ts'
import { deskRoutes } from './rounds/deskRoutes.ts'
import { roundRoutes } from './rounds/routes.ts'
import { siteRoutes } from './sites/routes.ts'
import { trackingDeadlines } from './tracking/deadlines.ts'
import { trackingRoutes } from './tracking/routes.ts'
import { userRoutes } from './users/routes.ts'
import { handoverRoutes } from './workflows/handover/routes.ts'
import { welfareDeadlines } from './welfare/deadlines.ts'
import { welfareRoutes } from './welfare/routes.ts'
import { planningRoutes } from './workflows/planning/routes.ts'
import { sendHelpDeadlines } from './workflows/sendHelp/deadlines.ts'
import { sendHelpRoutes } from './workflows/sendHelp/routes.ts'
import { scheduleRoutes } from './workflows/planning/scheduleRoutes.ts'
import { staffingRoutes } from './workflows/staffing/routes.ts'

export const allRoutes: ((app: FastifyInstance) => Promise<void> | void)[] = [
    authRoutes,
    organisationRoutes,
    userRoutes,
    siteRoutes,
    planRoutes,
    deskRoutes,
    roundRoutes,
    trackingRoutes,
    occurrenceRoutes,
    photoRoutes,
    messageRoutes,
    alertRoutes,
    callRoutes,
    welfareRoutes,
    reportRoutes,
    planningRoutes,
    scheduleRoutes,
    staffingRoutes,
    handoverRoutes,
    sendHelpRoutes,
    liveRoutes,
]

export const allDeadlines = [
    ...authDeadlines,
    ...planDeadlines,
    ...sendHelpDeadlines,
    ...roundDeadlines,
    ...trackingDeadlines,
    ...welfareDeadlines,
    ...alertDeadlines,
    ...mailDeadlines,
]
