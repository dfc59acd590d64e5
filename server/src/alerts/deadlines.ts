import type { Deadline } from '../platform/sweeper.ts'
import { reportCutOffs } from './cutOffOperations.ts'
import {
    queueDigest,
    queueEscalationMail,
    renotifyDesks,
} from './escalationOperations.ts'
import { releaseAbandoned } from './handoverOperations.ts'
import { sendDueAlertMail } from './mailOperations.ts'
import { recountDesks } from './showingOperations.ts'

export const alertDeadlines: Deadline[] = [
    { name: 'desks showing an emergency', fireDue: recountDesks },
    { name: 'patrollers cut off', fireDue: reportCutOffs },
    {
        name: 'emergencies whose owner left',
        fireDue: releaseAbandoned,
        emergency: true,
    },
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
    { name: 'serious alert digest', fireDue: queueDigest },
    {
        name: 'alert mail',
        fireDue: sendDueAlertMail,
        emergency: true,
        // A sweep starts each second, and lasts 20 s if the mail server does not answer.
        concurrency: 30,
    },
]
