import type { ProblemCode } from '@wardline/domain/api/problems'
import { problemsInEnglish } from '@wardline/domain/locales/en'
import { alertLog } from '@wardline/domain/locales/en/alertLog'
import { account } from './en/account'
import { admin } from './en/admin'
import { alerts } from './en/alerts'
import { auth } from './en/auth'
import { causes } from './en/causes'
import { calls } from './en/calls'
import { clientReport } from './en/clientReport'
import { common } from './en/common'
import { conflict } from './en/conflict'
import { cutOff } from './en/cutOff'
import { desk } from './en/desk'
import { device } from './en/device'
import { emergency } from './en/emergency'
import { handover } from './en/handover'
import { help } from './en/help'
import { incident } from './en/incident'
import { map } from './en/map'
import { messages } from './en/messages'
import { notifications } from './en/notifications'
import { occurrences } from './en/occurrences'
import { patrol } from './en/patrol'
import { people } from './en/people'
import { photos } from './en/photos'
import { reports } from './en/reports'
import { schedule } from './en/schedule'
import { serious } from './en/serious'
import { sync } from './en/sync'
import { update } from './en/update'
import { welfare } from './en/welfare'
import { workspace } from './en/workspace'

const problems: Record<ProblemCode, string> = problemsInEnglish

export const english = {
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
