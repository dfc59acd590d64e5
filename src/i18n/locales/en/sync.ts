export const sync = {
    willSync: 'Saved on this phone. It will sync when it can.',
    notSaved:
        'Not saved: this phone’s storage is full. Free some space and try again.',
    notRead: 'This phone’s storage could not be read.',
    photoNotRead: 'Its photo could not be read from this phone’s storage.',
    trackingNotice: 'Location is in use.',
    notices: {
        offline: 'Offline · updated {{ago}}',
        offlineJustNow: 'Offline · updated under a minute ago',
        offlineNoData: 'Offline · no rounds stored yet',
        waiting: '{{count}} waiting',
        refused: 'Not accepted: {{reason}}',
        review: 'Review',
        diskFull:
            'This phone’s storage is full, so your route and new records are not being saved. Free some space. SOS still works.',
    },
    urgent_one:
        '{{count}} urgent message or answer is waiting, and goes first.',
    urgent_other:
        '{{count}} urgent messages or answers are waiting, and go first.',
    allSent: 'Everything is sent',
    allSentHint:
        'With no signal, your work waits here and is sent by itself when the connection is back.',
    figures: { waiting: 'Waiting', photos: 'Photos', refused: 'Refused' },
    sending: 'Sending now',
    stalled: '{{reason}} Your work is safe on this phone.',
    setAside:
        'The server keeps failing on some of this. It is safe on this phone, and your other work goes ahead.',
    nextTry: 'Next try in {{span}}',
    afterSos: 'Your SOS goes first. The rest follows it.',
    afterSignIn:
        'Your work is safe on this phone, and is sent once you sign in.',
    sendNow: 'Send now',
    waitingTitle: 'Waiting, in this order',
    refusedTitle: 'Refused by the server',
    andMore: 'and {{count}} more',
    unreadable_one:
        '{{count}} saved item cannot be read by this version. It stays on the phone: update Wardline to send it.',
    unreadable_other:
        '{{count}} saved items cannot be read by this version. They stay on the phone: update Wardline to send them.',
    evidenceStays:
        'This cannot be changed or discarded. Tell the desk if it should count.',
    differences: {
        failed: '“{{name}}” does not count. {{reasons}}.',
        notOnRound:
            'A checkpoint was taken off “{{name}}” before a colleague started it. Your visit is kept in its record.',
        newTag: '“{{name}}” is verified after all: you read its new tag.',
        incomplete: '“{{name}}” is recorded as incomplete.',
        shared: 'A colleague started “{{name}}” too. The work of each of you counts.',
    },
    shared: {
        live: 'You share this round with {{names}}. A checkpoint that any of you verifies is done.',
        ended: 'You shared this round with {{names}}. Each checkpoint counts once, under the name shown.',
    },
    kinds: {
        start: 'Round started',
        verify: 'Checkpoint verified',
        skip: 'Checkpoint skipped',
        wrongTag: 'Wrong tag read',
        submit: 'Round submitted',
        track: 'Route walked',
        reportOccurrence: 'Occurrence',
        editOccurrence: 'Occurrence edited',
        deleteOccurrence: 'Occurrence deleted',
        sendMessage: 'Message',
        editMessage: 'Message edited',
        deleteMessage: 'Message deleted',
    },
    points_one: '{{count}} position',
    points_other: '{{count}} positions',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    fix: 'Fix',
    actionOn: '{{action}}: {{item}}',
    fixTitle: 'Fix and send again',
    fixHint: 'It keeps the time at which you first wrote it.',
    fixField: 'Text',
    fixSend: 'Send',
    keepPhotos: 'Send the photos too',
    discardTitle: 'Discard this?',
    discardHint: 'The desk never received it, and it cannot be brought back.',
} as const
