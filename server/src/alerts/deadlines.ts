import type { Deadline } from '../deadlines/sweeper.ts'
import { reportCutOffs } from './cutOff.ts'
import { queueEscalationMail, renotifyDesks } from './escalating.ts'
import { sendDueAlertMail } from './mailQueue.ts'
import { recountDesks } from './showings.ts'

export const alertDeadlines: Deadline[] = [
    { name: 'desks showing an emergency', fireDue: recountDesks },
    { name: 'patrollers cut off', fireDue: reportCutOffs },
    {
        name: 'emergency re-notification',
        fireDue: renotifyDesks,
        emergency: true,
    },
    {
        name: 'emergency escalation',
        fireDue: queueEscalationMail,
        emergency: true,
    },
    {
        name: 'alert mail',
        fireDue: sendDueAlertMail,
        emergency: true,
        // One starts each second, and a silent mail server holds it for 20 s.
        concurrency: 30,
    },
]
