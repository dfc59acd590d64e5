import type { ProblemCode } from '@wardline/domain/api/problems'
import { problemsInSpanish } from '@wardline/domain/locales/es'
import { alertLog } from '@wardline/domain/locales/es/alertLog'
import { account } from './es/account'
import { admin } from './es/admin'
import { alerts } from './es/alerts'
import { auth } from './es/auth'
import { causes } from './es/causes'
import { calls } from './es/calls'
import { clientReport } from './es/clientReport'
import { common } from './es/common'
import { conflict } from './es/conflict'
import { cutOff } from './es/cutOff'
import { desk } from './es/desk'
import { device } from './es/device'
import { emergency } from './es/emergency'
import { handover } from './es/handover'
import { help } from './es/help'
import { incident } from './es/incident'
import { map } from './es/map'
import { messages } from './es/messages'
import { notifications } from './es/notifications'
import { occurrences } from './es/occurrences'
import { patrol } from './es/patrol'
import { people } from './es/people'
import { photos } from './es/photos'
import { reports } from './es/reports'
import { schedule } from './es/schedule'
import { serious } from './es/serious'
import { sync } from './es/sync'
import { update } from './es/update'
import { welfare } from './es/welfare'
import { workspace } from './es/workspace'

const problems: Record<ProblemCode, string> = problemsInSpanish

export const spanish = {
    account,
    admin,
    alertLog,
    alerts,
    auth,
    causes,
    calls,
    clientReport,
    common,
    conflict,
    cutOff,
    desk,
    device,
    emergency,
    handover,
    help,
    incident,
    map,
    messages,
    notifications,
    occurrences,
    patrol,
    people,
    photos,
    reports,
    schedule,
    serious,
    sync,
    update,
    welfare,
    workspace,
    problems,
}
