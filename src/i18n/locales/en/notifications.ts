export const notifications = {
    channels: {
        alarm: 'Emergencies and unanswered checks',
        alarmInApp: 'Alarm while Wardline is open',
        vibrate: 'Welfare checks and timers',
        chime: 'Messages and rounds',
        silent: 'Silent notices',
    },
    permission: {
        off: 'Notifications are off. A locked phone will not show messages or calls for help.',
        late: 'Reminders of rounds and timers may come late, until you allow “Alarms & reminders”.',
        allow: 'Allow',
    },
    messages_one: 'New message',
    messages_other: '{{count}} new messages',
    messagesHint: 'Open Wardline to read.',
    newRounds_one: 'You have a new round',
    newRounds_other: 'You have {{count}} new rounds',
    lostRounds_one: 'A round was taken off your list',
    lostRounds_other: '{{count}} rounds were taken off your list',
    roundDue: 'Round due',
    sosUnsent: {
        title: 'SOS not sent',
        body: 'Open Wardline to keep trying, or to call for help.',
    },
    trackingStopped: {
        title: 'Tracking has stopped',
        body: 'Open Wardline, so that your desk can see where you are.',
    },
    workUnsent: {
        title: 'Your work has not been sent',
        body: 'It is safe on this phone. Open Wardline where there is signal.',
    },
    workSent: {
        title: 'Your work has been sent',
        body: 'Nothing is left waiting on this phone.',
    },
    workRefused: {
        title: 'Some of your work was not accepted',
        body: 'Open Wardline to see why.',
    },
    timerEnding: {
        title: 'Your safety timer ends in {{minutes}} minutes',
        body: 'Say that you are OK, or add time.',
    },
    timerEnded: {
        title: 'Are you OK?',
        body: 'Your safety timer has run out.',
    },
    timerUnanswered: {
        title: 'Are you OK?',
        body: 'Your safety timer has run out. Answer now.',
    },
} as const
