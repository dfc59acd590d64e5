export const patrol = {
    list: {
        title: 'Rounds to do',
        refresh: 'Refresh',
        toDo: 'To do',
        now: 'Now',
        later: 'Later today',
        tomorrow: 'Tomorrow',
        others: 'No longer yours',
        done: 'Done',
        empty: 'No rounds scheduled',
        emptyHint: 'Rounds appear here as soon as they are assigned to you.',
        staleHint: 'This list may be out of date. Connect to see new rounds.',
    },
    history: {
        empty: 'No past rounds yet',
        emptyHint: 'Each round is kept here once it has ended.',
    },
    window: {
        left: '{{span}} left',
        opens: 'opens {{time}}',
    },
    round: {
        title: 'Round',
        start: 'Start round',
        opensAt: 'You can start at {{time}}, in {{span}}.',
        busy: 'Finish {{name}} before you start another round.',
        openOther: 'Open it',
        closing_one:
            'This round closes at {{time}}. Verify or skip the last checkpoint by then, or it counts as missed.',
        closing_other:
            'This round closes at {{time}}. Verify or skip the {{count}} checkpoints left by then, or they count as missed.',
        occurrence: 'Occurrence',
        message: 'Message',
        verify: 'Verify {{name}}',
        verifyAfterAll: 'Verify it now',
        finishEarly: 'Finish the round early',
        review: 'Review and submit',
        seeSummary: 'See the summary',
    },
    outcome: {
        taken: 'Started by {{names}}, so you need not walk it. If that is a mistake, message the desk.',
        walked: 'Walked by {{names}}. It does not count as your round.',
        reassigned:
            'This round has been given to {{names}}, so you need not walk it.',
        withdrawn:
            'This round has been taken off the schedule, so you need not walk it.',
        missed: 'Nobody started this round before it closed at {{time}}. Message the desk, which can send you on an extra one.',
        incomplete_one:
            'This round closed at {{time}} with {{count}} checkpoint left. Message the desk to say why.',
        incomplete_other:
            'This round closed at {{time}} with {{count}} checkpoints left. Message the desk to say why.',
    },
    location: {
        deniedTitle: 'Allow location to start',
        deniedHint:
            'A round records where you walk, from Start until Submit. Allow Wardline to use your location in the settings.',
        approximateTitle: 'Turn on precise location',
        approximateHint:
            'An approximate location cannot prove a checkpoint. Turn on precise location for Wardline in the settings.',
        always: {
            title: 'Location with the phone locked',
            text: 'Wardline collects your location even when the app is closed or not in use, so that your desk can follow your round and find you in an emergency.\n\nWith the app closed, it is shared only during a round, during your SOS, and while you go to help a colleague.',
            onAndroid: 'Choose “Allow all the time” next.',
            onIos: 'Choose “Change to Always Allow” next.',
            agree: 'Continue',
            decline: 'Start without it',
        },
        openSettings: 'Open settings',
        inBrowser:
            'Press the icon beside this page’s address, and allow Location there.',
        background: 'Tracking pauses while Wardline is in the background.',
        lost: 'Precise location is off, so your route is not being recorded.',
        keepOpen:
            'A browser tracks only while this page is in view. Keep it open.',
    },
    visit: {
        settled: '{{status}} {{time}}',
        away: '{{distance}} away',
        dueIn: 'Next due in {{span}}',
        closesIn: 'Round closes in {{span}}',
        overdue: 'Overdue by {{span}}',
        reference: 'Reference',
        referenceOf: 'Reference photo of {{name}}',
        taken: 'Taken',
        takenOf: 'Photo taken at {{name}}',
        tagMatched: 'The registered tag was read',
        you: 'You',
    },
    verify: {
        title: 'Checkpoint {{seq}} of {{total}}',
        previous: {
            verified: '{{name}} verified',
            skipped: '{{name}} skipped',
        },
        tag: {
            reading: {
                title: 'Hold phone to tag',
                hint: 'Keep it still until it vibrates',
                row: 'Waiting for the tag',
            },
            stopped: {
                title: 'Go to the tag',
                hint: 'Scan it when you get there',
                row: 'Not read yet',
            },
            failed: {
                title: 'The tag could not be read',
                hint: 'Hold the phone flat against it and try again',
                row: 'Not read yet',
            },
            off: {
                title: 'NFC is off',
                hint: 'Turn it on to read this checkpoint’s tag',
                row: 'Needs NFC',
            },
            absent: {
                title: 'This device cannot read tags',
                hint: 'Skip this checkpoint and say why',
                row: 'Needs NFC',
            },
        },
        tagPrompt: 'Hold phone to the tag at {{name}}',
        scan: 'Scan the tag',
        turnOnNfc: 'Turn on NFC',
        wrongTag: 'Wrong tag',
        wrongTagHint: 'This is not the tag registered for {{name}}',
        otherTagHint: 'This tag belongs to {{name}}',
        wrongTagRow: 'Another tag was read',
        verifyOther: 'Verify {{name}} instead',
        photoTitle: 'Photograph the checkpoint',
        photoHint: 'Frame it like this reference photo',
        photoHintAlone: 'The time and your position are stamped on it',
        takePhoto: 'Open camera',
        photoDue: 'Not taken yet',
        photoTaken: 'Taken',
        reviewTitle: 'Is the photo clear?',
        reviewHint: 'It is kept in the record once you confirm',
        retake: 'Retake the photo',
        again: {
            nfc: 'Read the tag again',
            photo: 'Take the photo again',
            too_far:
                'You were out of range. Move within {{distance}} of the checkpoint first',
            too_old: 'It must be confirmed within {{span}}',
        },
        radius: '{{distance}} radius',
        finding: 'Finding your position',
        position: {
            none: { chip: 'In range', hint: 'You are at the checkpoint' },
            no_fix: {
                chip: 'No fix',
                hint: 'Check that location is on, and move to open sky',
            },
            weak_fix: {
                chip: 'Weak',
                hint: 'Weak GPS signal, move to open sky',
            },
            stale_fix: {
                chip: 'Old',
                hint: 'Your position is out of date. Wait for a new one',
            },
            mocked_fix: {
                chip: 'Mocked',
                hint: 'This position comes from a mock location app. Turn it off',
            },
            out_of_range: {
                chip: 'Too far',
                hint: 'Move within {{distance}} to confirm',
            },
        },
        confirm: 'Confirm',
        saving: 'Saving',
        notSaved: 'This was not saved',
        notSavedHint: 'What you gathered is still here',
    },
    skip: {
        open: 'Skip with a reason',
        title: 'Skip {{name}}',
        hint: 'The desk sees your reason, and it stays in the round’s record.',
        remaining_one: 'This checkpoint needs a reason before you submit.',
        remaining_other:
            '{{count}} checkpoints each need a reason before you submit.',
        reason: 'Reason',
        usual: 'Usual reasons',
        action: 'Skip',
        andSubmit: 'Skip and submit',
        reasons: {
            blocked: 'Way blocked',
            unsafe: 'Area unsafe',
            nfc: 'Tag unreadable',
            photo: 'Camera fault',
            geo: 'No GPS signal',
        },
    },
    summary: {
        title: 'Round summary',
        verified: 'Verified',
        skipped: 'Skipped',
        missed: 'Missed',
        distance: 'Distance',
        duration: 'Duration',
        checkpoints: 'Checkpoints',
        ready: 'Ready to submit',
        stillPending_one:
            '{{count}} checkpoint is pending. Submit asks you for a reason.',
        stillPending_other:
            '{{count}} checkpoints are pending. Submit asks you for a reason for each.',
        locks: 'After you submit, occurrences and messages can no longer be changed.',
        submit: 'Submit round',
        toRounds: 'Back to rounds',
        syncedLate:
            'Synced late: ended {{ended}} by the phone, received {{received}}.',
        delivery: {
            waiting:
                'Part of this round is still waiting on this phone to be sent.',
            refused: 'The server did not accept part of this round.',
        },
        seeSync: 'Details',
    },
} as const
