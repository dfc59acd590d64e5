export const handover = {
    takeOver: 'Take over',
    notTakenOver: 'Not taken over. {{reason}}',
    takenOver: 'Taken over by {{name}} from {{former}}',
    left: {
        signed_out: '{{name}} signed out',
        deactivated: 'The account of {{name}} was deactivated',
        role_changed: '{{name}} is no longer an operator',
        away: 'The desk of {{name}} disconnected',
    },
    ringsAgain: '{{reason}}, so nobody has this emergency.',
    rangAgain: '{{reason}}, so it rang again',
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
