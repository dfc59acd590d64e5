export const account = {
    profile: {
        title: 'Profile',
        edit: 'Edit profile',
        name: 'Name',
        phone: 'Phone number',
        phoneHint: 'Optional. The desk calls this number in an emergency.',
        noPhone: 'No phone number',
    },
    language: {
        title: 'Language',
        device: 'Device language',
        hint: 'A choice applies to this device and to the e-mail you get. Your e-mail language: {{language}}.',
    },
    notifications: {
        title: 'Notifications',
        routine: 'Routine notifications',
        routineAtDesk:
            'A chime for new alerts and messages. An emergency always rings, and an unanswered serious alert always chimes.',
        routineOnPatrol:
            'For messages, and for rounds that are new or due. Welfare checks and requests to help always come.',
        test: 'Test notifications',
        testHint:
            'The test goes through the server and plays the real alarm for a moment. News from the server arrives only while Wardline is open, or during a round, a timer or an SOS.',
        arrived:
            'The test came back from the server. If you heard no alarm, turn the volume up.',
        lost: 'The test did not come back. Check the connection and try again.',
        heldBack: 'This phone stays silent until your emergency is resolved.',
    },
    passkeys: {
        title: 'Passkeys',
        none: 'No passkeys yet',
        noneHint:
            'Sign in with your fingerprint, face or screen lock, with no code to wait for.',
        unused: 'Added {{added}} · not used yet',
        used: 'Added {{added}} · last used {{used}}',
        add: 'Add a passkey',
        addHint:
            'Whoever can unlock this device will be able to sign in as you. Do not add one on a shared phone.',
        name: 'Passkey name',
        nameHint: 'Something that tells it apart, such as “Work phone”.',
        create: 'Create passkey',
        added: 'Passkey added',
        cancelled:
            'No passkey was made. Try again, and confirm when the device asks.',
        alreadyHere: 'This device already holds a passkey for your account.',
        failed: 'This device could not make a passkey. Check that it has a screen lock.',
        unsupported: 'This device cannot make passkeys.',
        removeNamed: 'Remove {{name}}',
        removeTitle: 'Remove “{{name}}”?',
        removeHint:
            'It will no longer sign you in. An e-mailed code always works.',
        remove: 'Remove',
    },
    errorLog: {
        title: 'Error log',
        empty: 'No errors recorded',
        emptyHint:
            'If something goes wrong on this device, you can share the details with support from here.',
        entries_one: '{{count}} entry on this device',
        entries_other: '{{count}} entries on this device',
        hint: 'Technical details for support, lost connections included. It holds no names, messages, positions or sign-in details.',
        share: 'Share error log',
        fileName: 'Wardline error log',
        notShared:
            'The log could not be shared. Check that this device has free space, and try again.',
    },
    organisation: {
        title: 'Organisation',
        open: 'Organisation settings',
        openHint: 'Name, emergency number, supervisor and welfare checks',
        identity: 'Name',
        name: 'Organisation name',
        nameHint: 'Shown to your people, and in their invitations.',
        emergencies: 'Emergencies',
        emergencyNumber: 'Emergency number',
        emergencyHint:
            'Patrollers dial it when an SOS cannot reach the desk or goes unanswered. Use a line that is answered at all hours.',
        lostContact: 'Minutes of silence',
        lostContactHint:
            'From {{min}} to {{max}}. The desk is alerted when a phone on a round is silent for this long.',
    },
    signOut: {
        blockedTitle: 'Your SOS has not been sent',
        blockedHint:
            'You cannot sign out until it reaches the server. Open it to see what is in the way, or to call the emergency number.',
        seeSos: 'Open the SOS',
        emergencyTitle: 'Sign out during your emergency?',
        emergencyHint:
            'Your emergency stays open, but this phone will stop sending your position. You will not see the desk’s messages, or be able to send SOS again.',
        stay: 'Stay signed in',
        unsentTitle: 'Sign out with unsent work?',
        unsent_one:
            '{{count}} item has not reached the server. It stays on this device, and is sent only when you sign in here again.',
        unsent_other:
            '{{count}} items have not reached the server. They stay on this device, and are sent only when you sign in here again.',
        anyway: 'Sign out anyway',
    },
} as const
