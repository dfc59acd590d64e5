import { alertLog } from '@wardline/domain/locales/en/alertLog'

export const handover = {
    takeOver: 'Take over',
    notTakenOver: 'Not taken over. {{reason}}',
    left: alertLog.ownerLeftReasons,
    ringsAgain: '{{reason}}, so nobody has this emergency.',
    leftForPatroller: '{{name}} has left the desk',
    maybeLastDesk: {
        title: 'You may be the last desk',
        hint: 'The server could not be asked whether another desk is connected. Check with a colleague before you go.',
    },
    lastDesk: {
        title: 'You are the last desk',
        hint: 'Once you sign out, no desk will ring. An SOS goes out by e-mail only.',
        alerts: 'Unresolved alerts',
        onPatrol: 'On patrol',
        emergencies_one: '{{count}} emergency is unresolved.',
        emergencies_other: '{{count}} emergencies are unresolved.',
    },
} as const
