export const auth = {
    title: 'Sign in',
    hint: 'No password: we will e-mail you a code.',
    tagline: 'Every round walked. Every call answered.',
    taglineHint:
        'Checkpoints verified by tag, photo and position, with a live desk behind each patroller.',
    email: 'E-mail address',
    sendCode: 'Send me a code',
    or: 'or',
    withPasskey: 'Use a passkey',
    noPasskeyUsed:
        'No passkey was used. To add one, sign in with a code and open Settings.',
    passkeyFailed:
        'This device could not use a passkey. Sign in with a code instead.',
    codeTitle: 'Check your e-mail',
    codeHint:
        'We sent a code to {{email}}. It works once, for {{minutes}} minutes.',
    code: '8-digit code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Use whichever arrives first.',
    otherAddress: 'Change address',
    expired:
        'Your sign-in has ended. Nothing is sent or received until you sign in.',
    signInAgain: 'Sign in again',
    expiredOnPatrol:
        'Your sign-in has ended, so an SOS cannot reach the desk. Unsent work stays on this device until you sign in.',
    expiredAtDesk:
        'Your sign-in has ended. This desk receives no alerts or emergencies until you sign in.',
    expiredWithoutOrganisation: 'Your sign-in has ended.',
    unsentSos:
        '{{name}} called for help, and the desk has not heard. Call the emergency number now. If anyone else signs in here, that SOS is not sent.',
    unsentWork_one:
        '{{count}} item by {{name}} is unsent. If anyone else signs in, it waits until {{name}} signs in here again.',
    unsentWork_other:
        '{{count}} items by {{name}} are unsent. If anyone else signs in, they wait until {{name}} signs in here again.',
    dial: 'Call emergency number',
    dialYourself: 'This device could not place the call. Dial {{number}}.',
    customersOnly: 'Wardline is for customers only',
    customersOnlyHint:
        '{{email}} has no active account in a customer organisation.',
    salesTitle: 'Want Wardline for your sites?',
    salesHint: 'Our sales team can set up your organisation.',
    contactSales: 'Contact sales',
    openYourself: 'The page could not be opened. Visit {{url}}',
    awaitingTitle: 'Does your employer use it?',
    awaitingHint: 'Ask your administrator to invite this address.',
    checkAgain: 'Check again',
    stillNoAccess: 'This address has no access yet.',
    signOut: 'Sign out',
} as const
